import { copy } from '../media/copy';
import type { ByteSource } from '../ports/ByteSource';
import type { Append } from '../ports/Files';
import type { Pace } from './Pace';

/** Hands its bytes over a piece at a time, so that memory does not grow with them. */
export type Content = (append: Append) => Promise<void>;

export const contentOf =
  (source: ByteSource, pace: Pace): Content =>
  (append) =>
    copy(source, (piece) => append(piece).then(() => pace.rest()), {
      onProgress: (copied, total) => pace.report(copied / total),
    });
