import type { Readable } from 'node:stream';
import { paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { UPLOAD_PART_BYTES } from '@diary/protocol';
import type { Settings } from '../../settings';
import { BytesMissing, type Progress, type Storage, type StorageEntry } from './Storage';

/**
 * Every file is a multipart upload, so once it is removed no late request can bring it back.
 * Its receipts are the upload's id and then each part's ETag.
 */
export class S3Storage implements Storage {
  private readonly s3: S3;
  private readonly bucket: { Bucket: string | undefined };

  constructor({ s3Bucket, s3Endpoint, s3Region, s3AccessKeyId, s3SecretAccessKey }: Settings) {
    this.bucket = { Bucket: s3Bucket };
    this.s3 = new S3({
      endpoint: s3Endpoint,
      forcePathStyle: s3Endpoint !== undefined,
      region: s3Region,
      credentials: { accessKeyId: s3AccessKeyId ?? '', secretAccessKey: s3SecretAccessKey ?? '' },
      // Not every S3-compatible store knows the newer checksums, and the signature covers the bytes.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: 10_000,
        socketTimeout: 60_000,
        // Each download holds a socket for as long as its phone takes.
        httpAgent: { maxSockets: Infinity },
        httpsAgent: { maxSockets: Infinity },
      },
    });
  }

  async begin(Key: string): Promise<Progress> {
    const { UploadId = '' } = await this.s3.createMultipartUpload({ ...this.bucket, Key });
    return { received: 0, receipts: [UploadId] };
  }

  async append(key: string, size: number, from: Progress, body: Readable): Promise<Progress> {
    // It was begun on a disk, before the server moved here.
    if (from.receipts.length === 0) throw new BytesMissing();
    let progress = from;
    for await (const part of inParts(body))
      // S3 takes a short part only at the end of a file, so any other remainder is dropped.
      if (part.length === UPLOAD_PART_BYTES || progress.received + part.length === size)
        progress = await this.addPart(key, progress, part);
    return progress;
  }

  async finish(Key: string, progress: Progress): Promise<void> {
    // Even an empty file needs one part.
    const { receipts } =
      progress.received > 0 ? progress : await this.addPart(Key, progress, Buffer.alloc(0));
    const [UploadId, ...etags] = receipts;
    const Parts = etags.map((ETag, index) => ({ ETag, PartNumber: index + 1 }));
    await this.s3
      .completeMultipartUpload({ ...this.bucket, Key, UploadId, MultipartUpload: { Parts } })
      .catch(rethrowMissing);
  }

  async isFinished(Key: string, size: number): Promise<boolean> {
    const object = await this.s3.headObject({ ...this.bucket, Key }).catch(allowMissing);
    return object?.ContentLength === size;
  }

  async read(Key: string, start: number, end: number): Promise<Readable> {
    const { Body, ContentLength } = await this.s3
      .getObject({ ...this.bucket, Key, Range: `bytes=${start}-${end}` })
      .catch(rethrowMissing);
    const body = Body as Readable;
    if (ContentLength === end - start + 1) return body;
    body.destroy();
    throw new BytesMissing();
  }

  async *list(Prefix: string): AsyncIterable<StorageEntry> {
    for await (const page of paginateListObjectsV2({ client: this.s3 }, { ...this.bucket, Prefix }))
      for (const { Key = '', Size = 0, LastModified } of page.Contents ?? [])
        yield { key: Key, size: Size, modifiedAtMs: LastModified?.getTime() ?? 0 };
  }

  async *listUnfinished(Prefix: string): AsyncIterable<string> {
    for (const { Key = '' } of await this.listMultipartUploads(Prefix)) yield Key;
  }

  async remove(Prefix: string): Promise<void> {
    for (const { Key, UploadId } of await this.listMultipartUploads(Prefix))
      await this.s3.abortMultipartUpload({ ...this.bucket, Key, UploadId }).catch(allowMissing);
    for await (const { key } of this.list(Prefix))
      await this.s3.deleteObject({ ...this.bucket, Key: key });
  }

  async check(): Promise<void> {
    await this.s3.headBucket(this.bucket);
  }

  /** The SDK has no paginator for this operation. */
  private async listMultipartUploads(Prefix: string) {
    let page = await this.s3.listMultipartUploads({ ...this.bucket, Prefix });
    const uploads = page.Uploads ?? [];
    while (page.IsTruncated) {
      const markers = { KeyMarker: page.NextKeyMarker, UploadIdMarker: page.NextUploadIdMarker };
      page = await this.s3.listMultipartUploads({ ...this.bucket, Prefix, ...markers });
      uploads.push(...(page.Uploads ?? []));
    }
    return uploads;
  }

  private async addPart(Key: string, { received, receipts }: Progress, Body: Buffer) {
    const { ETag = '' } = await this.s3
      .uploadPart({ ...this.bucket, Key, UploadId: receipts[0], PartNumber: receipts.length, Body })
      .catch(rethrowMissing);
    return { received: received + Body.length, receipts: [...receipts, ETag] };
  }
}

/** Whole parts, and then what is left. */
async function* inParts(body: AsyncIterable<Buffer>) {
  let chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of body) {
    chunks.push(chunk);
    for (length += chunk.length; length >= UPLOAD_PART_BYTES; length -= UPLOAD_PART_BYTES) {
      const joined = Buffer.concat(chunks);
      chunks = [joined.subarray(UPLOAD_PART_BYTES)];
      yield joined.subarray(0, UPLOAD_PART_BYTES);
    }
  }
  if (length > 0) yield Buffer.concat(chunks);
}

function allowMissing(error: Error): undefined {
  const names = ['NotFound', 'NoSuchKey', 'NoSuchUpload', 'InvalidPart', 'InvalidRange'];
  if (!names.includes(error.name)) throw error;
}

function rethrowMissing(error: Error): never {
  allowMissing(error);
  throw new BytesMissing();
}
