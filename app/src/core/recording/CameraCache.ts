import { readChecked, writeChecked } from '../diary/checkedValue';
import type { Footage } from '../ports/Camera';
import type { Ports } from '../ports/Ports';

const CLAIMS = 'takes';

/** Only random ids, which is why the plain store may hold it. */
interface Claims {
  latestTake: string | null;
  /** The take of each file that was already there when the latest began. */
  earlier: Record<string, string | null>;
}

/** The folder's address changes when the app is updated. */
const nameOf = ({ cacheUri }: Footage): string => cacheUri.slice(cacheUri.lastIndexOf('/') + 1);

/**
 * Every account on the phone shares the camera's folder, and its files have no useful names. A file
 * belongs to the take that began last before it appeared, so no clock decides whose it is.
 */
export class CameraCache {
  constructor(private readonly ports: Pick<Ports, 'camera' | 'stores'>) {}

  async beginTake(id: string): Promise<void> {
    const files = await this.leftovers();
    writeChecked<Claims>(this.ports.stores.plain, CLAIMS, {
      latestTake: id,
      earlier: Object.fromEntries(files.map((file) => [nameOf(file), file.takeId])),
    });
  }

  async footageOf(id: string): Promise<Footage | undefined> {
    return (await this.leftovers())
      .sort((a, b) => b.modifiedAt - a.modifiedAt)
      .find(({ takeId }) => takeId === id);
  }

  async deleteFiles(takeId: string): Promise<void> {
    for (const file of await this.leftovers()) {
      if (file.takeId === takeId) await this.ports.camera.deleteCachedFile(file);
    }
  }

  private async leftovers() {
    const files = await this.ports.camera.leftovers();
    const { latestTake = null, earlier = {} } =
      readChecked<Claims>(this.ports.stores.plain, CLAIMS)?.value ?? {};
    return files.map((file) => ({
      ...file,
      takeId: nameOf(file) in earlier ? (earlier[nameOf(file)] ?? null) : latestTake,
    }));
  }
}
