import parseRange from 'range-parser';
import type { ByteSource } from '../ports/ByteSource';
import { pieces, type NextPiece } from './pieces';

export interface RangeReply {
  status: 200 | 206 | 416;
  headers: Record<string, string>;
  /** Nothing is read until this is called, so the same reply serves a HEAD. */
  nextPiece: NextPiece;
}

/** Answers a player's request for `source`. As HTTP allows, a Range that makes no sense is ignored. */
export function rangeReply(
  source: ByteSource,
  contentType: string,
  rangeHeader?: string | null,
): RangeReply {
  const reply = (status: RangeReply['status'], start: number, end: number, span?: string) => ({
    status,
    headers: {
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'no-store',
      'Content-Length': String(end - start),
      'Content-Type': contentType,
      ...(span && { 'Content-Range': `bytes ${span}/${source.size}` }),
    },
    nextPiece: pieces(source, start, end),
  });

  const [oneRange, suffix = 0] = rangeHeader?.match(/^bytes=(?:\d+-\d*|-(\d+))$/) ?? [];
  // The parser would refuse a suffix longer than the file, which means all of it.
  if (!oneRange || Number(suffix) > source.size) return reply(200, 0, source.size);
  const ranges = parseRange(source.size, oneRange);
  const range = typeof ranges === 'number' ? undefined : ranges[0];
  return range
    ? reply(206, range.start, range.end + 1, `${range.start}-${range.end}`)
    : reply(416, 0, 0, '*');
}
