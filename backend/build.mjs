import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: { server: 'src/server.ts', operator: 'src/operator/main.ts' },
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Core is TypeScript source, so it is bundled in.
  external: Object.keys(dependencies).filter((name) => name !== '@odomark/core'),
});
