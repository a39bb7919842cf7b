import type { Readable } from 'node:stream';
import { DataStore, Upload } from '@tus/server';
import type { Caller } from '../accounts/Caller';
import { Refusal } from '../Refusal';
import { ownPath } from './ownPath';
import type { Uploads } from './Uploads';

/** One caller's uploads, as @tus/server wants to see them. Nobody else's can be reached from it. */
export class TusStore extends DataStore {
  override extensions = ['creation', 'creation-with-upload', 'termination'];

  constructor(
    private readonly uploads: Uploads,
    private readonly caller: Caller,
  ) {
    super();
  }

  override async create(upload: Upload): Promise<Upload> {
    const { id, size = 0, metadata } = upload;
    const path = ownPath(this.caller, metadata?.path ?? '');
    await this.uploads.begin(this.caller, { id, path, size });
    return upload;
  }

  override async getUpload(id: string): Promise<Upload> {
    const { size, received, path } = await this.uploads.find(this.caller, id);
    return new Upload({ id, size, offset: received, metadata: { path } });
  }

  override async write(body: Readable, id: string, offset: number): Promise<number> {
    const upload = await this.uploads.find(this.caller, id);
    if (upload.received !== offset) throw new Refusal('offset-conflict');
    return upload.state === 'stored' ? offset : this.uploads.append(this.caller, upload, body);
  }

  override async remove(id: string): Promise<void> {
    await this.uploads.abandon(this.caller, await this.uploads.find(this.caller, id));
  }
}
