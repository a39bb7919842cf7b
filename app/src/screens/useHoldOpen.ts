import { useEffect } from 'react';
import { useCore } from './context';

/** While `holding`, defers the sign-out that a refused token refresh causes. */
export function useHoldOpen(holding = true): void {
  const { account } = useCore();
  useEffect(() => (holding ? account.holdOpen() : undefined), [account, holding]);
}
