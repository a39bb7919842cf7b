import { useEffect, useRef } from 'react';

/** Runs `effect` after the first render only. */
export function useMountEffect(effect: () => void): void {
  const effectRef = useRef(effect);
  useEffect(() => {
    effectRef.current();
  }, []);
}
