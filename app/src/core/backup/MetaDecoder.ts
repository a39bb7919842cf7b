import type { Entry, Snapshot } from '../diary/records';
import { createYieldPoint } from '../inSlices';
import type { Clock } from '../ports/Clock';
import { MediaError } from '../ports/MediaStore';
import { ENTRIES_END, ENTRIES_START, parseEntryLine, parseMeta, type MetaFile } from './metaFile';

/** The phone's `TextDecoder` is written in JavaScript, so a larger input would block the UI. */
const MAX_DECODE_BYTES = 65_536;

/**
 * Decodes a metadata file while it downloads, and passes the validated records of each line to
 * `onRecords`. JSON that lacks the line layout of `encodeMeta` is parsed in one step by `finish`.
 */
export class MetaDecoder {
  private readonly textDecoder = new TextDecoder();
  private readonly yieldIfDue: () => Promise<void>;
  private queue = Promise.resolve();
  private byteCount = 0;
  private partialLine = '';
  /** The first line, which holds everything except the entries. */
  private header: MetaFile | null = null;
  private readonly entryBatches: (readonly Entry[])[] = [];
  private readonly unparsedLines: string[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly onRecords: (records: Snapshot) => Promise<void>,
  ) {
    this.yieldIfDue = createYieldPoint(clock);
  }

  /** Queues the next chunk. Never throws: `finish` rejects with the first error. */
  write(chunk: Uint8Array): void {
    this.byteCount += chunk.length;
    this.queue = this.queue.then(() => this.decodeChunk(chunk));
    this.queue.catch(() => {});
  }

  /** `fileBytes` is the complete file, including the chunks that were passed to `write`. */
  async finish(fileBytes: Uint8Array): Promise<MetaFile> {
    this.write(fileBytes.subarray(this.byteCount));
    await this.queue;
    const lastLine = this.partialLine + this.textDecoder.decode();
    if (!this.header) return parseMeta([...this.unparsedLines, lastLine].join('\n'), this.clock);

    if (lastLine !== ENTRIES_END) throw new MediaError('unreadable');
    const { snapshot, unknown } = this.header;
    return { snapshot: { ...snapshot, entries: this.entryBatches.flat() }, unknown };
  }

  private async decodeChunk(chunk: Uint8Array): Promise<void> {
    for (let offset = 0; offset < chunk.length; offset += MAX_DECODE_BYTES) {
      const bytes = chunk.subarray(offset, offset + MAX_DECODE_BYTES);
      const lines = this.textDecoder.decode(bytes, { stream: true }).split('\n');
      lines[0] = this.partialLine + lines[0];
      this.partialLine = lines.pop() ?? '';
      for (const line of lines) await this.decodeLine(line);
      await this.yieldIfDue();
    }
  }

  private async decodeLine(line: string): Promise<void> {
    if (this.header) {
      const entries = await parseEntryLine(line, this.clock);
      this.entryBatches.push(entries);
      await this.onRecords({ entries });
    } else if (this.unparsedLines.length === 0 && line.endsWith(ENTRIES_START)) {
      this.header = await parseMeta(line + ENTRIES_END, this.clock);
      await this.onRecords(this.header.snapshot);
    } else {
      this.unparsedLines.push(line);
    }
  }
}
