import type { Tokens } from '@diary/protocol';
import { passwordSecret } from '../../app/src/core/account/slots';
import type { Admission, Applicant, AuthService } from '../../app/src/core/ports/AuthService';
import { LOCAL_ID, type LocalUser } from './LocalUser';

const tokens = { accessToken: 'local', refreshToken: 'local' };

/** Accepts any credentials, and always admits the same user. The last password typed is theirs. */
export class LocalAuthService implements AuthService {
  constructor(private readonly user: LocalUser) {}

  signUp(applicant: Applicant): Promise<Admission> {
    return this.signIn(applicant);
  }

  async signIn({ email, password }: Applicant): Promise<Admission> {
    const user = await this.user.setSecret(passwordSecret(email, password));
    return {
      ...tokens,
      userId: LOCAL_ID,
      deviceId: LOCAL_ID,
      root: new Uint8Array(user.root),
      wrappedRoot: user.wrappedRoot,
      sealedCode: user.sealedCode,
      // There is never a backup to restore.
      isNew: true,
    };
  }

  async refresh(): Promise<Tokens> {
    return tokens;
  }

  async signOut(): Promise<void> {}
}
