import Papa from 'papaparse';
import { counted } from '../../../diary/text';
import type { Pace } from '../../Pace';
import { Refusal } from '../../Refusal';
import { importLimits, requireRowCount } from '../importLimits';

const CHUNK_LENGTH = 32 * 1024;
/** Counts empty rows too. A spreadsheet can save all 2^20 of its rows. */
const MAX_ROW_NUMBER = 2 ** 21;

export interface CsvRow {
  /** From 1, as a spreadsheet shows it. */
  number: number;
  cells: string[];
  /** A quoted cell contains a quote that is not doubled. */
  hasStrayQuote: boolean;
}

/** Calls `onRow` for each non-empty row of `text`, whose lines end in LF. Yields between chunks. */
export async function parseRows(
  text: string,
  delimiter: string,
  pace: Pace,
  onRow: (row: CsvRow) => void,
): Promise<void> {
  let rowCount = 0;
  let chunkCount = 0;

  const handleChunk = async ({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> => {
    const errorCodes = new Map(errors.map(({ row, code }) => [row, code]));
    for (const [index, cells] of data.entries()) {
      const number = ++rowCount;
      const code = errorCodes.get(index);
      const hasStrayQuote = code !== undefined;
      // Either the file is truncated, or the quote may have consumed later rows.
      if (
        code === 'MissingQuotes' ||
        (hasStrayQuote && cells.some((cell) => cell.includes('\n')))
      ) {
        throw new Refusal(
          `Row ${number} opens a quotation mark that it does not close. Correct that row, or export the file again.`,
        );
      }
      if (cells.some((cell) => cell.trim() !== '')) onRow({ number, cells, hasStrayQuote });
    }
    if (rowCount > MAX_ROW_NUMBER) requireRowCount(rowCount);
    // Papa parses an unfinished row again with every chunk, which takes quadratic time.
    if (Math.min(++chunkCount * CHUNK_LENGTH, text.length) - meta.cursor > importLimits.rowLength) {
      throw new Refusal(
        `Row ${rowCount + 1} is longer than ${counted(importLimits.rowLength, 'character')}. Look in it for a quotation mark that is not closed.`,
      );
    }
    pace.report(meta.cursor / text.length);
    await pace.rest();
  };

  await new Promise((complete, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        handleChunk(results).then(() => parser.resume(), reject);
      },
      complete,
    };
    Papa.parse(text, config);
  });
}
