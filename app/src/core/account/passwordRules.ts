import { AccountError } from '../ports/AuthService';

export const MIN_PASSWORD_LENGTH = 10;
const MIN_GUESSES = 1e7;
/** Judging takes time that grows faster than the length, and a longer start is proof enough. */
const JUDGED_LENGTH = 64;

/** Whoever holds the server's database can guess at a password without limit, so it must be a good one. */
export async function requireGoodPassword(email: string, typed: string): Promise<void> {
  const password = typed.normalize('NFKC');
  if ([...password].length < MIN_PASSWORD_LENGTH) throw new AccountError('short-password');

  // Loaded only now, because unpacking the word lists would slow every launch.
  const [{ ZxcvbnFactory }, { dictionary, adjacencyGraphs }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  const judge = new ZxcvbnFactory({
    dictionary,
    graphs: adjacencyGraphs,
    maxLength: JUDGED_LENGTH,
  });
  const { guesses } = judge.check(password, [email, ...email.split('@'), 'video', 'diary']);
  if (guesses < MIN_GUESSES) throw new AccountError('common-password');
}
