import { describe } from 'vitest';
import { HttpMediaStore } from '../../app/src/backend/HttpMediaStore';
import { mediaStoreContract } from '../support/mediaStoreContract';
import { s3Url, testS3 } from '../support/serverStorage';
import { serverForSuite } from './harness';

describe.skipIf(!s3Url)("the app's MediaStore, with the server on S3", () => {
  const suite = serverForSuite({}, testS3);

  mediaStoreContract(async () => {
    const { url, grant } = await suite.signUp();
    const bearer = { token: () => grant.accessToken, renew: async () => null };
    return {
      userId: grant.userId,
      launch: (memory) => new HttpMediaStore(url, bearer, memory, fetch),
    };
  });
});
