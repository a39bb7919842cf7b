import type { ErrorCode, Grant, Tokens } from '@diary/protocol';

export type AccountErrorCode =
  | ErrorCode
  /** The connection failed or timed out, or something other than our server answered. */
  | 'unreachable'
  | 'bad-address'
  | 'bad-email'
  | 'bad-recovery-code'
  | 'short-password'
  | 'common-password'
  /** The secret was right, but the root key that the server holds does not open with it. */
  | 'damaged-key'
  | 'unlock-refused'
  | 'no-passcode'
  | 'no-diary-here';

export class AccountError extends Error {
  constructor(readonly code: AccountErrorCode) {
    super(code);
  }
}

export const codeOf = (error: unknown): AccountErrorCode | null =>
  error instanceof AccountError ? error.code : null;

/** Something that opens one of the account's slots. None of it is ever sent. */
export type Secret =
  | { kind: 'password'; email: string; password: string }
  | { kind: 'recovery'; key: Uint8Array }
  | { kind: 'device'; key: Uint8Array; deviceId: string };

export interface Applicant {
  email: string;
  password: string;
  deviceName: string;
}

/** A grant with its root key unwrapped. Its `wrappedRoot` is always the password's. */
export interface Admission extends Grant {
  root: Uint8Array;
  /** The account was made just now, so there is nothing to restore. */
  isNew: boolean;
}

/** Every failure of the service is an `AccountError`. */
export interface AuthService {
  /** `code` is the mailed code or the invitation, once the server has asked for one. */
  signUp(applicant: Applicant, code?: string): Promise<Admission>;
  /** With `wayBack`, the password is a new one, and replaces the one that was forgotten. */
  signIn(applicant: Applicant, wayBack?: Secret): Promise<Admission>;
  refresh(refreshToken: string): Promise<Tokens>;
  signOut(refreshToken: string): Promise<void>;
}
