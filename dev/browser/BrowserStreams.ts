import type { ByteSource } from '../../app/src/core/ports/ByteSource';
import type { Streams } from '../../app/src/core/ports/Streams';
import { LOCAL_ROOT, type Served } from './localAddresses';

export class BrowserStreams implements Streams {
  readonly served = new Map<string, Served>();

  async serve(source: ByteSource, contentType: string, signal: AbortSignal): Promise<string> {
    const url = `${LOCAL_ROOT}streams/${crypto.randomUUID()}`;
    if (!signal.aborted) this.served.set(url, { source, contentType });
    signal.addEventListener('abort', () => this.served.delete(url));
    return url;
  }
}
