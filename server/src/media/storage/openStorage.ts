import type { Settings } from '../../settings';
import { DiskStorage } from './DiskStorage';
import type { Storage } from './Storage';

export async function openStorage(settings: Settings): Promise<Storage> {
  if (!settings.s3Bucket) return DiskStorage.open(settings.dataDir);
  // Loaded only when used, which spares a small machine the memory of the AWS SDK.
  const { S3Storage } = await import('./S3Storage');
  return new S3Storage(settings);
}
