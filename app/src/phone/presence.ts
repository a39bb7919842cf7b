import { AppState, type AppStateStatus } from 'react-native';
import type { Presence, Signal } from '../core/ports/Signals';

/** iOS can say `unknown` at launch. */
const presenceOf = (state: AppStateStatus): Presence =>
  state === 'inactive' || state === 'background' ? state : 'active';

export const presence: Signal<Presence> = {
  current: () => presenceOf(AppState.currentState),
  subscribe(listener) {
    const change = AppState.addEventListener('change', (state) => listener(presenceOf(state)));
    return () => change.remove();
  },
};
