export { configuredDatabaseUrl, dropDatabase, ensureDatabase, siblingUrl } from './database';
export { DEV_ENVIRONMENT, startDevServer, type DevServer, type DevServerOptions } from './devServer';
export { startMailCatcher, type MailCatcher } from './mailCatcher';
