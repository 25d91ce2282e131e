export { createClient, signIn, type Answer, type Client, type Input, type TestUser } from './client';
export { createDatabase, type TestDatabase } from './database';
export { startTestServer, type TestServer } from './server';
