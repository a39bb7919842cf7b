import {
  accountRoutes,
  accountStatus,
  type AccountStatus,
  type SetSlotRequest,
} from '@diary/protocol';
import { requireGoodPassword } from '../core/account/passwordRules';
import { credentialFor, makeSlot, slotKeys } from '../core/account/slots';
import type { AccountService } from '../core/ports/AccountService';
import type { Secret } from '../core/ports/AuthService';
import type { Crypto } from '../core/ports/Crypto';
import { asAccountError } from './asAccountError';
import { jsonOf, type Http, type HttpRequest } from './http';

export class HttpAccountService implements AccountService {
  /** `http` carries the access token. */
  constructor(
    private readonly http: Http,
    private readonly crypto: Crypto,
  ) {}

  status(): Promise<AccountStatus> {
    return this.http({ method: 'GET', path: accountRoutes.account })
      .then((reply) => jsonOf(reply, accountStatus))
      .catch(asAccountError);
  }

  async setSecret(root: Uint8Array, secret: Secret, known: Secret): Promise<string> {
    if (secret.kind === 'password') await requireGoodPassword(secret.email, secret.password);
    const { proof } = await slotKeys(this.crypto, known);
    const slot = await makeSlot(this.crypto, root, secret);
    const json: SetSlotRequest = { credential: credentialFor(known, proof), slot };
    await this.send({ method: 'PUT', path: accountRoutes.slots, json });
    return slot.wrappedRoot;
  }

  signOutPhone(deviceId: string): Promise<void> {
    return this.send({ method: 'DELETE', path: `${accountRoutes.devices}/${deviceId}` });
  }

  cancelErasure(): Promise<void> {
    return this.send({ method: 'DELETE', path: accountRoutes.erasure });
  }

  async delete(password: Secret): Promise<void> {
    const { proof: passwordProof } = await slotKeys(this.crypto, password);
    await this.send({ method: 'POST', path: accountRoutes.deletion, json: { passwordProof } });
  }

  private async send(request: HttpRequest) {
    await this.http(request).catch(asAccountError);
  }
}
