import { createContext, useContext, type Context } from 'react';
import type { Core } from '../core/Core';
import type { Session } from '../core/Session';
import type { Formats } from '../ui/formats';
import type { Views } from './views';

export const AppContext = createContext<{
  core: Core;
  views: Views;
  formats: Formats;
  openHelp: () => void;
} | null>(null);

/** Screens keep the session they were drawn for, even in the instant after it signs out. */
export const OpenSession = createContext<Session | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (value === null) throw new Error('This screen is outside its provider');
  return value;
}

export const useCore = (): Core => useProvided(AppContext).core;
export const useViews = (): Views => useProvided(AppContext).views;
export const useFormats = (): Formats => useProvided(AppContext).formats;
export const useOpenHelp = (): (() => void) => useProvided(AppContext).openHelp;
export const useSession = (): Session => useProvided(OpenSession);

export type AccountState = Core['account']['standing'];

/** Call it in an `observer`. */
export const useAccountState = (): AccountState => useCore().account.standing;
