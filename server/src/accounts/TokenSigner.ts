import { randomUUID } from 'node:crypto';
import type { Tokens } from '@diary/protocol';
import { jwtVerify, SignJWT } from 'jose';
import type { Settings } from '../settings';
import type { Caller } from './Caller';
import { keyedHash } from './keyedHash';

export interface Claims {
  access: Caller & { exp: number };
  /** Has no expiry of its own, so that however old, it can still be told why it is refused. */
  refresh: Caller & { generation: number };
}

export class TokenSigner {
  constructor(private readonly settings: Pick<Settings, 'serverSecret' | 'accessTokenSeconds'>) {}

  async issue({ userId, deviceId }: Caller, generation: number): Promise<Tokens> {
    const exp = Math.ceil(Date.now() / 1000 + this.settings.accessTokenSeconds);
    return {
      accessToken: await this.sign('access', { userId, deviceId, exp }),
      refreshToken: await this.sign('refresh', { userId, deviceId, generation }),
    };
  }

  /** Null for a token that is forged, expired or of the other kind. */
  verify<Kind extends keyof Claims>(kind: Kind, token: string): Promise<Claims[Kind] | null> {
    return jwtVerify<Claims[Kind]>(token, this.key(kind), { algorithms: ['HS256'] }).then(
      ({ payload }) => payload,
      () => null,
    );
  }

  private sign<Kind extends keyof Claims>(kind: Kind, claims: Claims[Kind]) {
    return new SignJWT({ ...claims, jti: randomUUID() })
      .setProtectedHeader({ alg: 'HS256' })
      .sign(this.key(kind));
  }

  private key(kind: keyof Claims) {
    return keyedHash(this.settings.serverSecret, 'token', kind);
  }
}
