export type { ServerConfig, Session } from './accountEndpoints';
export * from './endpoints';
export * from './parseRequest';
export * from './photos';
export type { Endpoint, Page } from './shapes';
export * from './sync';
