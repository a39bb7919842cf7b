import { useEffect } from 'react';
import { useCore } from '../context';

/** Makes a refused sign-in wait until this flow is over. */
export function useHoldOpen(holding = true): void {
  const { account } = useCore();
  useEffect(() => (holding ? account.holdOpen() : undefined), [account, holding]);
}
