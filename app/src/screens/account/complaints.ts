import { MIN_PASSWORD_LENGTH } from '../../core/account/passwordRules';
import type { AccountErrorCode } from '../../core/ports/AuthService';

/** The field that a message goes beside. `form` is beside the button. */
type Place = 'email' | 'password' | 'newPassword' | 'code' | 'form';
export type Complaint = Partial<Record<Place, string>>;
export type Complaints = Partial<Record<AccountErrorCode, Complaint>>;

export const unexpected: Complaint = {
  form: 'That did not work. Check your connection and free space, then try again.',
};

const serverTrouble = { form: 'The server is having trouble. Try again in a little while.' };

export const usualComplaints: Complaints = {
  'bad-email': { email: 'Enter your email address, like name@example.com.' },
  'email-taken': { email: 'That email already has an account. Try signing in.' },
  'wrong-credentials': { password: 'That is not the right password.' },
  'no-diary-here': { password: 'Enter the email and password that you last used on this phone.' },
  'short-password': {
    newPassword: `A little longer, please: at least ${MIN_PASSWORD_LENGTH} characters. Three unrelated words work well.`,
  },
  'common-password': {
    newPassword: 'That one would be easy to guess. Three unrelated words work well.',
  },
  'wrong-code': { code: 'That code is not right, or it has expired.' },
  'bad-recovery-code': {
    code: 'Part of that code looks mistyped. It has eight groups of four characters.',
  },
  'bad-address': { form: 'Enter the https address of your server, like diary.example.org.' },
  'unlock-refused': { form: 'Your phone was not unlocked, so nothing has changed.' },
  'no-passcode': { form: 'This phone no longer has a passcode. Use your recovery code instead.' },
  'rate-limited': { form: 'That was a lot of tries. Wait 15 minutes, then try again.' },
  'damaged-key': {
    form: 'The server’s copy of your key is damaged. Set a new password from a signed-in phone, or with your recovery code.',
  },
  unreachable: { form: 'The server could not be reached. Check your connection, then try again.' },
  unauthorized: { form: 'This phone needs to sign in again first.' },
  unavailable: serverTrouble,
  internal: serverTrouble,
};
