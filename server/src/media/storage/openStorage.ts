import type { S3ServiceException } from '@aws-sdk/client-s3';
import type { Settings } from '../../settings';
import { DiskStorage } from './DiskStorage';
import type { Storage } from './Storage';

/** Rejects, naming the setting, if the directory or the bucket cannot be used. */
export async function openStorage(settings: Settings): Promise<Storage> {
  try {
    const storage = await createStorage(settings);
    await storage.check();
    return storage;
  } catch (error) {
    const variable = settings.s3Bucket ? 'S3_BUCKET' : 'DATA_DIR';
    throw new Error(`The storage at ${variable} is not usable (${describeError(error)}).`);
  }
}

async function createStorage(settings: Settings): Promise<Storage> {
  if (!settings.s3Bucket) return DiskStorage.open(settings.dataDir);
  // Loaded only when used, which spares a small machine the memory of the AWS SDK.
  const { S3Storage } = await import('./S3Storage');
  return new S3Storage(settings);
}

/** S3's response to the check has no body, so its status code is the only detail. */
function describeError(error: unknown) {
  const statusCode = (error as Partial<S3ServiceException>).$metadata?.httpStatusCode;
  return statusCode ? `HTTP ${statusCode}` : String(error);
}
