import { z } from 'zod';

/** Every refusal that the server makes, with its HTTP status. Codes are stable; messages are not. */
export const errorStatus = {
  'bad-request': 400,
  /** The access token is missing, expired or revoked. */
  unauthorized: 401,
  /** The same for an unknown address as for a wrong proof. */
  'wrong-credentials': 401,
  /** The refresh token is unknown, expired or reused. The phone keeps its keys. */
  'refresh-refused': 401,
  /** The user signed this phone out. It destroys its keys. */
  'signed-out': 401,
  'account-deleted': 401,
  forbidden: 403,
  /** Sign-up mailed a code, and wants the same request again with it. */
  'mailed-code-required': 403,
  'invitation-required': 403,
  'wrong-code': 403,
  'not-found': 404,
  'email-taken': 409,
  'offset-conflict': 409,
  'precondition-failed': 412,
  'too-large': 413,
  'range-not-satisfiable': 416,
  'precondition-required': 428,
  'rate-limited': 429,
  internal: 500,
  unavailable: 503,
  'quota-exceeded': 507,
} as const;

export type ErrorCode = keyof typeof errorStatus;

export const errorBody = z.object({
  code: z.enum(Object.keys(errorStatus) as ErrorCode[]),
  message: z.string(),
});
