import { parseArgs } from 'node:util';
import { DEMO_EMAIL } from '../demo/login';
import { hasDemo, seedDemo } from '../demo/seedDemo';
import { configuredDatabaseUrl, startDevServer, type DevServer } from '../server';
import { startBundler, untilServing } from './bundler';
import { projectPath } from './expo';
import { freePort } from './ports';

const FLAG = { type: 'boolean', default: false } as const;

async function startServer(lan: boolean, demo: boolean): Promise<DevServer> {
  let announcing = false;
  const server = await startDevServer({
    port: await freePort('PORT', 3000),
    databaseUrl: configuredDatabaseUrl(),
    photoDir: process.env.PHOTO_DIR || projectPath('.data/photos'),
    lan,
    onMail: ({ email, code }) => announcing && console.log(`Sign-in code for ${email}: ${code}`),
  });
  if (demo && !(await hasDemo(server))) await seedDemo(server);
  announcing = true;
  return server;
}

async function main(): Promise<void> {
  const { lan, demo, memory } = parseArgs({ options: { lan: FLAG, demo: FLAG, memory: FLAG } }).values;
  if (memory && (lan || demo))
    throw new Error('--lan and --demo need the real server, so leave out --memory.');

  const port = await freePort('APP_PORT', 8081);
  const server = memory ? undefined : await startServer(lan, demo);
  const bundler = startBundler({ port, lan, serverUrl: server?.url });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => bundler.kill());
  bundler.once('exit', async (code) => {
    await server?.close();
    process.exit(code ?? 0);
  });

  await untilServing(port);
  console.log(`\nOdomark is at http://localhost:${port}`);
  console.log(server ? `Its API is at ${server.url}/api` : 'It runs on the in-memory server.');
  if (server && lan) console.log(`A phone loads it from ${new URL(server.url).hostname}:${port}`);
  console.log(demo ? `Sign in as ${DEMO_EMAIL}.` : 'Sign in with any e-mail address.');
  console.log(
    `The code shows ${server ? 'here and ' : ''}behind the DEV handle at the left edge. Ctrl-C stops everything.\n`,
  );
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
