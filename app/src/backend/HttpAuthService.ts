import {
  accountRoutes,
  email as emailRule,
  grant as grantSchema,
  signUpRequest,
  tokens,
  type SetSlotRequest,
  type SignInRequest,
  type Tokens,
} from '@diary/protocol';
import type { ZodType } from 'zod';
import { requireGoodPassword } from '../core/account/passwordRules';
import { newRecoveryKey } from '../core/account/recoveryCode';
import {
  credentialFor,
  makeSlot,
  passwordSecret,
  slotKeys,
  unwrapRoot,
} from '../core/account/slots';
import {
  AccountError,
  type Admission,
  type Applicant,
  type AuthService,
  type Secret,
} from '../core/ports/AuthService';
import type { Crypto } from '../core/ports/Crypto';
import { asAccountError } from './asAccountError';
import { jsonOf, type Http } from './http';

/** Sends only proofs and wrapped keys: neither a secret nor the root key leaves the phone. */
export class HttpAuthService implements AuthService {
  constructor(
    private readonly http: Http,
    private readonly crypto: Crypto,
  ) {}

  async signUp({ email, password, deviceName }: Applicant, code?: string): Promise<Admission> {
    const { crypto } = this;
    requireEmail(email);
    await requireGoodPassword(email, password);
    const root = crypto.randomBytes(32);
    const request = signUpRequest.parse({
      email,
      deviceName,
      code,
      password: await makeSlot(crypto, root, passwordSecret(email, password)),
      recovery: await makeSlot(crypto, root, { kind: 'recovery', key: newRecoveryKey(crypto) }),
    });
    const grant = await this.post(accountRoutes.signUp, request, grantSchema);
    return { ...grant, root, isNew: true };
  }

  async signIn({ email, password, deviceName }: Applicant, wayBack?: Secret): Promise<Admission> {
    requireEmail(email);
    if (wayBack) await requireGoodPassword(email, password);
    const secret = wayBack ?? passwordSecret(email, password);
    const { proof, wrappingKey } = await slotKeys(this.crypto, secret);
    const credential = credentialFor(secret, proof);
    const request: SignInRequest = { email, deviceName, credential };
    const grant = await this.post(accountRoutes.signIn, request, grantSchema);
    try {
      const root = unwrapRoot(this.crypto, wrappingKey, grant.wrappedRoot);
      if (!root) throw new AccountError('damaged-key');
      if (!wayBack) return { ...grant, root, isNew: false };

      const slot = await makeSlot(this.crypto, root, passwordSecret(email, password));
      await this.setSlot(grant, { credential, slot });
      return { ...grant, root, isNew: false, wrappedRoot: slot.wrappedRoot };
    } catch (error) {
      // Otherwise the account would list a phone that never got in.
      this.signOut(grant.refreshToken).catch(() => {});
      throw error;
    }
  }

  refresh(refreshToken: string): Promise<Tokens> {
    return this.post(accountRoutes.refresh, { refreshToken }, tokens);
  }

  async signOut(refreshToken: string): Promise<void> {
    const json = { refreshToken };
    await this.http({ method: 'POST', path: accountRoutes.signOut, json }).catch(asAccountError);
  }

  private setSlot({ accessToken }: Tokens, json: SetSlotRequest) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const path = accountRoutes.slots;
    return this.http({ method: 'PUT', path, headers, json }).catch(asAccountError);
  }

  private post<T>(path: string, json: unknown, schema: ZodType<T>) {
    return this.http({ method: 'POST', path, json })
      .then((reply) => jsonOf(reply, schema))
      .catch(asAccountError);
  }
}

function requireEmail(typed: string) {
  if (!emailRule.safeParse(typed).success) throw new AccountError('bad-email');
}
