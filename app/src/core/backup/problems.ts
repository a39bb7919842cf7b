import { MediaError, type MediaErrorCode } from '../ports/MediaStore';
import { NewerFormatError } from './metaFile';

/** `phone` is any failure of the phone's own files or store. */
export type Problem = MediaErrorCode | 'newer-format' | 'phone';

export function problemOf(error: unknown): Problem {
  if (error instanceof MediaError) return error.code;
  return error instanceof NewerFormatError ? 'newer-format' : 'phone';
}

/** Returns the remote file state that `error` implies, or null for errors such as a timeout. */
export function getRemoteStateFromError(error: unknown): 'missing' | 'damaged' | null {
  const problem = problemOf(error);
  if (problem === 'not-found') return 'missing';
  if (problem === 'unreadable') return 'damaged';
  return null;
}

export const problemWords: Record<Problem, string> = {
  network: 'The server could not be reached.',
  unavailable: 'The server is not available just now.',
  'retry-limit-exceeded': 'The connection kept dropping.',
  conflict: 'Another of your phones was saving at the same time.',
  cancelled: 'It was stopped before it finished.',
  unauthorized: 'The server did not accept your sign-in.',
  forbidden: 'The server refused it.',
  'not-found': 'The server does not have this video.',
  'quota-exceeded': 'Your storage on the server is full.',
  'too-large': 'It is larger than the server accepts.',
  unreadable: 'The copy on the server is damaged or has been altered, so it was not opened.',
  'newer-format': 'A newer version of the app wrote your backup. Update the app to carry on.',
  phone: 'This phone could not read or save it. It may be short of space.',
};
