import { mediaStoreContract } from '../../support/mediaStoreContract';
import { MemoryMediaStore } from '../../support/MemoryMediaStore';

mediaStoreContract(async () => {
  const userId = crypto.randomUUID();
  const store = new MemoryMediaStore(userId);
  return { userId, launch: () => store };
});
