import { z } from 'zod';
import type { AccountErrorCode } from '../ports/AuthService';

const key = z.hex().length(64);

/** What the server last said of this phone. */
const standing = z.enum(['connected', 'refused', 'signed-out', 'deleted']);
export type Standing = z.infer<typeof standing>;

/** One keychain value, so that the tokens, their server and the keys can never fall out of step. */
export const signInRecord = z.object({
  standing,
  address: z.string(),
  email: z.string(),
  userId: z.string(),
  deviceId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  root: key,
  wrappedRoot: z.string(),
  sealedCode: z.string(),
  /** This phone's slot. Null when the phone had no passcode, since anyone could then set one. */
  phoneSlot: z.object({ key, onServer: z.boolean() }).nullable(),
});
export type SignInRecord = z.infer<typeof signInRecord>;

/** Null for every failure but the server's own refusal of a refresh token. */
export function standingAfter(code: AccountErrorCode | null): Standing | null {
  if (code === 'refresh-refused') return 'refused';
  if (code === 'account-deleted') return 'deleted';
  return code === 'signed-out' ? code : null;
}
