import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The protocol is TypeScript source, so it is compiled in. Libraries load from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@diary/protocol'),
});
