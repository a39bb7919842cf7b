import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The protocol is TypeScript source, so it is compiled in. Libraries load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@diary/protocol'),
});
