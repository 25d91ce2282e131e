export * from './consumption';
export * from './driving';
export * from './period';
export * from './spending';
