import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { run, temporaryFolder } from './expoTools';

const HERMES_MAGIC = 'c61fbc03c103191f';

const output = temporaryFolder();
const read = (path: string) => readFileSync(join(output, path));
const readJson = (path: string) => JSON.parse(read(path).toString());

// The export itself fails on an import that a phone lacks, a Node built-in included.
beforeAll(async () => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await run('expo', ['export', ...platforms, '--source-maps', '--output-dir', output]);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundle: string;
  let sources: string[];
  const matching = (pattern: RegExp) => sources.filter((source) => pattern.test(source));

  beforeAll(() => {
    bundle = readJson('metadata.json').fileMetadata[platform].bundle;
    sources = readJson(`${bundle}.map`).sources;
  });

  test('is Hermes bytecode', () => {
    expect(read(bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds the app with its real adapters', () => {
    expect(sources).toContain('/app/src/screens/App.tsx');
    expect(sources).toContain('/app/src/backend/httpBackend.ts');
    expect(sources).toContain('/app/src/phone/phonePorts.ts');
  });

  test('holds nothing from dev/, test/, bench/ or server/, nor a library of theirs', () => {
    expect(matching(/^\/(dev|test|bench|server)\//)).toEqual([]);
    expect(matching(/node_modules\/(react-native-web|react-dom|idb|hash-wasm)\//)).toEqual([]);
  });
});
