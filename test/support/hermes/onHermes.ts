import { execFile, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const folders: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };
const hermes = join(
  createRequire(import.meta.url).resolve('hermes-engine-cli/package.json'),
  `../${folders[process.platform] ?? 'linux64-bin'}/hermes`,
);

/** Why the VM cannot be used on this computer, if it cannot. */
export const noHermes =
  spawnSync(hermes, ['-version']).status === 0
    ? ''
    : `hermes-engine-cli has no program that runs on ${process.platform} ${process.arch}`;

/** The syntax that this VM lacks. The rest is left as it is written. */
const lowered = [
  'async-to-generator',
  'block-scoping',
  'classes',
  'named-capturing-groups-regex',
  'unicode-property-regex',
];

async function bundle(module: URL) {
  const { outputFiles } = await build({
    stdin: {
      contents: `import './globals'; export * from ${JSON.stringify(fileURLToPath(module))}`,
      resolveDir: fileURLToPath(new URL('.', import.meta.url)),
    },
    bundle: true,
    write: false,
    globalName: 'exported',
    target: 'es2020',
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const include = lowered.map((syntax) => `transform-${syntax}`);
  const result = await transformAsync(outputFiles[0]!.text, {
    presets: [['@babel/preset-env', { targets: 'chrome 90', include, modules: false }]],
    compact: false,
  });
  return result!.code!;
}

type Exports<Module> = { [Name in keyof Module]: (...input: never[]) => unknown };

/** Gives a way to call a module's exports, each time in a fresh VM. What goes in and out is JSON. */
export async function onHermes<Module extends Exports<Module>>(
  module: URL,
  { optimised = false } = {},
) {
  const flags = [optimised ? '-O' : '-lazy', '-w', '-Xmicrotask-queue', '-'];
  const code = await bundle(module);
  return async <Name extends keyof Module & string>(
    name: Name,
    ...input: Parameters<Module[Name]>
  ) => {
    const running = promisify(execFile)(hermes, flags);
    running.child.stdin!.end(`${code}
      exported.${name}(...${JSON.stringify(input)}).then(JSON.stringify).then(print, console.error);`);
    const { stdout } = await running;
    if (!/^[[{].*\s*$/.test(stdout)) throw new Error(`${name} failed on Hermes. ${stdout}`);
    return JSON.parse(stdout) as Awaited<ReturnType<Module[Name]>>;
  };
}
