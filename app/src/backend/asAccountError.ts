import { AccountError } from '../core/ports/AuthService';
import { HttpError } from './http';

/** For `catch`: gives a failed exchange the error that the account ports promise. */
export function asAccountError(error: unknown): never {
  if (!(error instanceof HttpError)) throw error;
  const { code } = error;
  throw new AccountError(code === 'network' || code === 'cancelled' ? 'unreachable' : code);
}
