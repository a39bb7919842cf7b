import type { Owner } from '../Owner';
import { AccountError } from '../ports/AuthService';
import type { Crypto } from '../ports/Crypto';
import { passwordSecret, slotKeys, unwrapRoot } from './slots';

/** An owner, with what it takes to check their password on the phone. */
export interface Keyholder extends Owner {
  readonly address: string;
  readonly email: string;
  readonly wrappedRoot: string;
}

/** Needs no server. */
export async function requirePassword(
  crypto: Crypto,
  { email, wrappedRoot }: Keyholder,
  password: string,
): Promise<void> {
  const { wrappingKey } = await slotKeys(crypto, passwordSecret(email, password));
  if (!unwrapRoot(crypto, wrappingKey, wrappedRoot)) throw new AccountError('wrong-credentials');
}
