import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { variableFor, type SettingsInput } from '../../server/src/settings';

export const buildServer = () => promisify(execFile)('npm', ['run', 'build']);

/** The settings as an operator gives them. Only PostgreSQL's own variables are inherited. */
const environmentFor = (settings: Partial<SettingsInput>) =>
  Object.fromEntries([
    ...Object.entries(process.env).filter(([name]) => /^(PG|HOME$|AWS_EC2_METADATA)/.test(name)),
    // The AWS SDK greets Node 20 with eight lines at every start.
    ['NODE_OPTIONS', '--no-warnings'],
    ...Object.entries(settings).map(([name, value]) => [variableFor(name), String(value)]),
  ]) as NodeJS.ProcessEnv;

/** Runs one of the built entries to its end. */
export const runBuilt = (
  entry: 'main' | 'admin',
  settings: Partial<SettingsInput>,
  ...words: string[]
) =>
  new Promise<{ failed: boolean; output: string }>((resolve) =>
    execFile(
      process.execPath,
      [`server/dist/${entry}.js`, ...words],
      { env: environmentFor(settings) },
      (error, stdout, stderr) => resolve({ failed: error !== null, output: stdout + stderr }),
    ),
  );

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** The production build, in a process of its own. */
export async function spawnServer(settings: SettingsInput, onLog?: (line: string) => void) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: environmentFor(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const url = await new Promise<string>((resolve, reject) => {
    void exitCode.then((code) => reject(new Error(`The server exited with ${code}`)));
    createInterface(child.stdout).on('line', (line) => {
      onLog?.(line);
      const address = /listening at ([^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  return {
    url,
    pid: child.pid!,
    /** Gives the exit code, which is null if the signal ended it. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
