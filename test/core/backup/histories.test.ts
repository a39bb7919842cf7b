import { expect, test } from 'vitest';
import { runHistory } from '../../support/histories/runHistory';

test(
  'three phones lose nothing and resurrect nothing, whatever befalls them',
  { timeout: 180_000 },
  async () => {
    for (let seed = 1; seed <= 100; seed++) await expect(runHistory(seed)).resolves.toBeUndefined();
  },
);
