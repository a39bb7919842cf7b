import Papa from 'papaparse';
import type { Pace } from '../../Pace';
import { Refusal } from '../../Refusal';
import { requireRowCount } from '../importLimits';
import { columnsOf, type Columns } from './columns';

const separators = [',', ';', '\t', '|'];
/** How far down the headings are looked for. */
const TOP = { rows: 30, characters: 32 * 1024 };
const CHARACTERS_AT_A_TIME = 128 * 1024;

export interface TableRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
}

/** The rows under the headings, but for the empty ones. */
export async function readTable(
  written: string,
  pace: Pace,
): Promise<{ columns: Columns; rows: TableRow[] }> {
  // A file that was edited on two systems has both kinds of line end.
  const text = written.split('\r\n').join('\n').split('\r').join('\n');
  const { columns, delimiter, headingRow } = findHeadings(text.slice(0, TOP.characters));
  const rows: TableRow[] = [];
  let number = 0;

  const take = async ({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> => {
    for (const { row = 0, code } of errors) {
      // A stray quotation mark matters only if it swallows the rows after it, or the file is cut short.
      if (code !== 'MissingQuotes' && !data[row]?.some((cell) => cell.includes('\n'))) continue;
      throw new Refusal(
        `Row ${number + row + 1} opens a quotation mark that it does not close. Correct that row, or export the file again.`,
      );
    }
    for (const cells of data) {
      if (++number > headingRow && cells.some((cell) => cell.trim() !== ''))
        rows.push({ number, cells: unwrapped(cells, delimiter, columns) });
    }
    requireRowCount(rows.length);
    pace.report(meta.cursor / text.length);
    await pace.rest();
  };

  await new Promise((complete, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHARACTERS_AT_A_TIME,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        take(results).then(() => parser.resume(), reject);
      },
      complete,
    };
    Papa.parse(text, config);
  });
  return { columns, rows };
}

/** A spreadsheet that expects another separator opens each row as one cell, and saves it so. */
function unwrapped(cells: string[], delimiter: string, { names }: Columns): string[] {
  if (cells.length > 1) return cells;
  const { data } = Papa.parse<string[]>(cells.join(), { delimiter, newline: '\n' });
  return data.length === 1 && data[0]?.length === names.length ? data[0] : cells;
}

/** The row, and the separator, that name the most columns. A title can mention a date and a mood too. */
function findHeadings(top: string): { columns: Columns; delimiter: string; headingRow: number } {
  const candidates = separators.flatMap((delimiter) =>
    Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: TOP.rows }).data.flatMap(
      (row, index) => {
        const holdsDate = row.some((cell) => /^\d+[-./]\d+[-./]\d/.test(cell));
        const columns = holdsDate ? null : columnsOf(row);
        return columns ? { columns, delimiter, headingRow: index + 1 } : [];
      },
    ),
  );
  const named = ({ indexOf }: Columns): number => Object.keys(indexOf).length;
  const [best] = candidates.sort((a, b) => named(b.columns) - named(a.columns));
  if (best) return best;
  throw new Refusal(
    'No date column and mood column were found. Put the headings “Date” and “Mood” above them, and save the file as “CSV UTF-8”.',
  );
}
