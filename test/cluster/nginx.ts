import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { createClient, startRelay } from '../support';
import { freePorts, scratchFolder, startProgram } from './programs';

const HOST = 'odomark.example.com';
const SELF_SIGN = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=${HOST} -keyout privkey.pem -out fullchain.pem`;
const MAIN_CONFIGURATION = `
  daemon off;
  master_process off;
  pid nginx.pid;
  error_log error.log;
  events {}
  http {
    access_log off;
    ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`).join(' ')}
    include odomark.conf;
  }`;

/** nginx on the shipped configuration, in which only ports and folders are changed. */
export async function startNginx(upstreams: { url: string }[]) {
  const folder = await scratchFolder();
  const [httpPort, port] = await freePorts(2);
  const changes = {
    'listen 80;': `listen 127.0.0.1:${httpPort};`,
    'listen 443 ': `listen 127.0.0.1:${port} `,
    '127.0.0.1:3001 ': `${new URL(upstreams[0].url).host} `,
    '127.0.0.1:3002 ': `${new URL(upstreams[1].url).host} `,
    '/etc/ssl/odomark': folder,
    '/var/log/nginx': folder,
  };
  let site = await readFile(new URL('../../nginx/odomark.conf', import.meta.url), 'utf8');
  for (const [shipped, local] of Object.entries(changes)) {
    expect(site).toContain(shipped);
    site = site.replaceAll(shipped, local);
  }
  await writeFile(join(folder, 'odomark.conf'), site);
  await writeFile(join(folder, 'nginx.conf'), MAIN_CONFIGURATION);
  await promisify(execFile)('openssl', SELF_SIGN.split(' '), { cwd: folder });

  // The relay speaks TLS to nginx, because fetch cannot be told to trust one certificate.
  const ca = await readFile(join(folder, 'fullchain.pem'));
  const relay = await startRelay(`http://127.0.0.1:${port}`, () =>
    connect({ host: '127.0.0.1', port, servername: HOST, ca }),
  );
  onTestFinished(relay.close);
  const url = new URL(relay.url).origin;
  await startProgram('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], folder, () =>
    createClient(url).call('health'),
  );

  const readLog = (name: string) => readFile(join(folder, name), 'utf8');
  return { url, logs: async () => (await readLog('odomark.log')) + (await readLog('error.log')) };
}
