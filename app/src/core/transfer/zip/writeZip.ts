import { Zip, ZipPassThrough } from 'fflate';
import type { Append } from '../../ports/Files';
import type { Content } from '../Content';

export type AddMember = (path: string, content: Content) => Promise<void>;

/** Members are stored as they are: video does not shrink, and a phone deflates slowly. */
export async function writeZip(
  append: Append,
  fill: (add: AddMember) => Promise<void>,
): Promise<void> {
  const output: (Uint8Array | Error)[] = [];
  const zip = new Zip((error, bytes) => output.push(error ?? bytes));
  const flush = async (): Promise<void> => {
    for (const piece of output.splice(0)) {
      if (piece instanceof Error) throw piece;
      if (piece.length > 0) await append(piece);
    }
  };

  await fill(async (path, content) => {
    const member = new ZipPassThrough(path);
    zip.add(member);
    await content((bytes) => {
      member.push(bytes);
      return flush();
    });
    member.push(new Uint8Array(0), true);
  });
  zip.end();
  await flush();
}
