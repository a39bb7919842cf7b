import type { ByteSource } from '../ports/ByteSource';
import type { Append } from '../ports/Files';
import { MediaError } from '../ports/MediaStore';
import { pieces } from './pieces';

interface CopyOptions {
  onProgress?: (copied: number, total: number) => void;
  /** Aborting rejects with the `cancelled` MediaError. */
  signal?: AbortSignal;
}

export async function copy(
  source: ByteSource,
  append: Append,
  { onProgress, signal }: CopyOptions = {},
): Promise<void> {
  const nextPiece = pieces(source);
  let copied = 0;
  for (let piece = await nextPiece(); piece; piece = await nextPiece()) {
    if (signal?.aborted) throw new MediaError('cancelled');
    copied += piece.length;
    await append(piece);
    onProgress?.(copied, source.size);
  }
}
