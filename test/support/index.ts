export { createClient, signIn, type Client, type TestUser } from './client';
export { createDatabase, type TestDatabase } from './database';
export { startTestServer, type TestServer } from './server';
export { picture, sendPhoto, uploadPhoto } from './photos';
export { startRelay } from './relay';
export { buildProductionServer, type ServerBuild } from './serverProcess';
