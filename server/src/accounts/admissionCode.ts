import { keyedHash } from './keyedHash';

const kinds = {
  mail: { digits: 8, periodMs: 15 * 60_000 },
  invitation: { digits: 12, periodMs: 7 * 86_400_000 },
};
type Kind = keyof typeof kinds;

/**
 * Derived from the address and the time, so nothing is stored about someone who never signs up,
 * and a code is no help in asking whether another address is registered.
 */
export function admissionCode(secret: string, kind: Kind, email: string, now: number): string {
  const { digits, periodMs } = kinds[kind];
  const number = keyedHash(secret, kind, email, Math.floor(now / periodMs)).readBigUInt64BE();
  return String(number).padStart(digits, '0').slice(-digits);
}

/** A code holds for the rest of its period and all of the next. */
export const validCodes = (secret: string, kind: Kind, email: string, now: number): string[] =>
  [now, now - kinds[kind].periodMs].map((time) => admissionCode(secret, kind, email, time));
