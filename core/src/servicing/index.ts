export * from './nextServices';
