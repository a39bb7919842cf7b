import type { ErrorCode } from '@diary/protocol';

const messages: Record<ErrorCode, string> = {
  'bad-request': 'The request is malformed.',
  unauthorized: 'A valid access token is needed.',
  'wrong-credentials': 'Those details do not match an account.',
  'refresh-refused': 'Sign in again.',
  'signed-out': 'This phone was signed out.',
  'account-deleted': 'This account was deleted.',
  forbidden: 'That does not belong to this account.',
  'mailed-code-required': 'Repeat the request with the code that was mailed.',
  'invitation-required': 'Repeat the request with an invitation code.',
  'wrong-code': 'That code is wrong or has expired.',
  'not-found': 'There is nothing at this address.',
  'email-taken': 'That address already has an account.',
  'offset-conflict': 'The upload is at another offset.',
  'precondition-failed': 'A condition of the request does not hold.',
  'too-large': 'That is larger than this server accepts.',
  'range-not-satisfiable': 'The range lies outside the file.',
  'precondition-required': 'Send If-Match, or If-None-Match: *.',
  'rate-limited': 'Too many attempts. Try again later.',
  internal: 'Something went wrong on the server.',
  unavailable: 'The server cannot do that just now. Try again.',
  'quota-exceeded': 'This account has no room for that.',
};

/** The only kind of error whose words reach a client. Its `cause`, if any, is only logged. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = messages[code],
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
