export { configuredDatabaseUrl } from './database';
export { DEV_ENVIRONMENT, startDevServer, type DevServer, type DevServerOptions } from './devServer';
export type { MailCatcher } from './mailCatcher';
