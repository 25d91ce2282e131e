import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { configuredDatabaseUrl } from './database';
import { startDevServer } from './devServer';

try {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const server = await startDevServer({
    port: Number(process.env.PORT || 3000),
    databaseUrl: configuredDatabaseUrl(),
    photoDir: process.env.PHOTO_DIR || fileURLToPath(import.meta.resolve('../../.data/photos')),
    lan: values.lan,
    onMail: ({ email, code }) => console.log(`Code for ${email}: ${code}`),
  });
  console.log(`Server ready at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
