import type { Owner } from '../Owner';

/** What it takes to open a diary, and to check its password on the phone. */
export interface Keys extends Pick<Owner, 'userId' | 'root'> {
  readonly address: string;
  readonly email: string;
  readonly wrappedRoot: string;
}

export type Keyholder = Owner & Keys;
