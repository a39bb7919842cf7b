import { autorun } from 'mobx';
import type { Simulator } from './Simulator';

/** `fetch` over the simulated network: losing it fails every request, those under way too. */
export function simulatedFetch(simulator: Simulator): typeof fetch {
  let line = new AbortController();
  autorun(() => {
    if (simulator.connection === 'none') line.abort(new TypeError('The phone has no network'));
    else if (line.signal.aborted) line = new AbortController();
  });
  return (input, init) =>
    fetch(input, {
      ...init,
      signal: init?.signal ? AbortSignal.any([line.signal, init.signal]) : line.signal,
    });
}
