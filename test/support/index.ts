export { createClient, signIn, type Answer, type Client, type Input, type TestUser } from './client';
export { createDatabase, type TestDatabase } from './database';
export { startTestServer, type TestServer } from './server';
export { picture, sendPhoto, uploadPhoto } from './photos';
export { startRelay, type Relay } from './relay';
export { buildProductionServer, type ServerBuild, type ServerProcess } from './serverProcess';
