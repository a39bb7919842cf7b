import type { Backend } from '../core/ports/Backend';
import type { Crypto } from '../core/ports/Crypto';
import { httpTo, withBearer, type Fetch } from './http';
import { HttpAccountService } from './HttpAccountService';
import { HttpAuthService } from './HttpAuthService';
import { HttpMediaStore } from './HttpMediaStore';

interface Options {
  crypto: Crypto;
  defaultAddress: string | null;
  /** False in a release build, which talks only to an https server. */
  allowHttp: boolean;
  fetch?: Fetch;
}

export function httpBackend(options: Options): Backend {
  const { crypto, defaultAddress, allowHttp } = options;
  const send = options.fetch ?? ((url, init) => fetch(url, init));
  const acceptAddress = (typed: string) => usualForm(typed, allowHttp);
  return {
    defaultAddress: acceptAddress(defaultAddress ?? ''),
    acceptAddress,
    connect(address) {
      const http = httpTo(address, send);
      return {
        auth: new HttpAuthService(http, crypto),
        account: (bearer) => new HttpAccountService(withBearer(http, bearer), crypto),
        media: (bearer, memory) => new HttpMediaStore(address, bearer, memory, send),
      };
    },
  };
}

function usualForm(typed: string, allowHttp: boolean): string | null {
  try {
    const url = new URL(typed.includes('://') ? typed : `https://${typed.trim()}`);
    const allowed = url.protocol === 'https:' || (allowHttp && url.protocol === 'http:');
    if (!allowed || url.username || url.password || url.search || url.hash) return null;
    return url.origin + url.pathname.replace(/\/$/, '');
  } catch {
    return null;
  }
}
