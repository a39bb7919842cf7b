import { expect, test, vi } from 'vitest';
import { copy } from '../../../app/src/core/media/copy';
import { expectCode } from '../../support/mediaStoreContract';
import { fileOf, noise } from '../../support/testBytes';

test('reports progress after each piece', async () => {
  const onProgress = vi.fn();
  await copy(fileOf(noise(100_000)), async () => {}, { onProgress });
  expect(onProgress.mock.calls).toEqual([
    [65_536, 100_000],
    [100_000, 100_000],
  ]);
});

test('appends nothing more once cancelled', async () => {
  const cancel = new AbortController();
  const append = vi.fn(async () => cancel.abort());
  await expectCode(copy(fileOf(noise(500_000)), append, { signal: cancel.signal }), 'cancelled');
  expect(append).toHaveBeenCalledOnce();
});
