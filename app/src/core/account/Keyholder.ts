import type { Owner } from '../Owner';
import { AccountError } from '../ports/AuthService';
import type { Crypto } from '../ports/Crypto';
import { passwordSecret, slotKeys, unwrapRoot } from './slots';

/** What it takes to open a diary, and to check its password on the phone. */
export interface Keys extends Pick<Owner, 'userId' | 'root'> {
  readonly address: string;
  readonly email: string;
  readonly wrappedRoot: string;
}

export type Keyholder = Owner & Keys;

/** Needs no server. */
export async function requirePassword(
  crypto: Crypto,
  { email, wrappedRoot }: Keys,
  password: string,
): Promise<void> {
  const { wrappingKey } = await slotKeys(crypto, passwordSecret(email, password));
  if (!unwrapRoot(crypto, wrappingKey, wrappedRoot)) throw new AccountError('wrong-credentials');
}
