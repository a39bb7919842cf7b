import Papa from 'papaparse';
import { fold } from '../../../diary/text';
import type { Pace } from '../../Pace';
import { Refusal } from '../../Refusal';
import { requireRowCount } from '../importLimits';
import { columnsOf, type Columns } from './columns';
import { parseRows, type CsvRow } from './parseRows';

const delimiters = [',', ';', '\t', '|'];
const HEADER_SEARCH_LIMIT = { rows: 30, characters: 32 * 1024 };

/** A line inside a cell that starts as a row does. Two stray quotes merge the rows between them. */
const hasEmbeddedRow = (cell: string): boolean =>
  cell.includes('\n') && /\n\d+[-./]\d+[-./]\d+[,;\t|]/.test(cell);

/** CSV does not treat a quote after a space as an opening quote. */
const hasSpaceBeforeQuote = (cell: string): boolean => cell[0] === ' ' && /^ +"[^"]*$/.test(cell);

interface Header {
  columns: Columns;
  delimiter: string;
  rowNumber: number;
}

export interface TableRow extends Pick<CsvRow, 'number' | 'cells'> {
  /** Why the cells may not line up with the header, in words for the user. */
  error: string | null;
}

interface Table {
  columns: Columns;
  /** The cells above the header, such as a title. */
  preamble: string[];
  /** Excludes empty rows and repeated headers. */
  rows: TableRow[];
  remarks: string[];
}

export async function readTable(source: string, pace: Pace): Promise<Table> {
  // A file that was edited on two systems has both kinds of line end.
  const normalized = source.split('\r\n').join('\n').split('\r').join('\n');
  const text = await removeOuterDelimiter(normalized, pace.part(0, 0));
  const { columns, delimiter, rowNumber: headerRowNumber } = findHeader(text);
  const table: Table = { columns, preamble: [], rows: [], remarks: [] };

  await parseRows(text, delimiter, pace, (row) => {
    const { number, hasStrayQuote } = row;
    const cells = unwrapped(row.cells, delimiter, columns);
    if (number < headerRowNumber) {
      const error = `It is above the headings in row ${headerRowNumber}. Keep one table in the file, with its headings first.`;
      if (isDataRow(cells, columns)) table.rows.push({ number, cells, error });
      else table.preamble.push(...cells);
    } else if (number > headerRowNumber && !isHeaderRow(cells, columns)) {
      table.rows.push({ number, cells, error: validateRow(cells, hasStrayQuote, columns) });
      requireRowCount(table.rows.length);
      if (table.remarks.length === 0 && cells.some(hasEmbeddedRow)) {
        table.remarks.push(
          `The text in row ${number} seems to hold other rows. If it should not, remove its quotation marks and choose the file again.`,
        );
      }
    } else if (cells.some((cell, index) => fold(cell) !== fold(columns.names[index] ?? ''))) {
      throw new Refusal(
        `Row ${number} starts a second table, with other headings. Save each table as a file of its own.`,
      );
    }
  });
  return table;
}

function validateRow(cells: string[], hasStrayQuote: boolean, { names }: Columns): string | null {
  if (hasStrayQuote && cells.length < names.length)
    return 'A quotation mark in it hides where a cell ends. Remove it.';
  if (cells.some(hasSpaceBeforeQuote))
    return 'It has a space before an opening quotation mark. Remove the space.';
  if (cells.slice(names.length).some((cell) => cell.trim() !== ''))
    return 'It has more cells than there are headings. Put its text in quotes.';
  return null;
}

const isDataRow = (cells: string[], { indexOf }: Columns): boolean =>
  /\d/.test(cells[indexOf.date] ?? '') && /\S/.test(cells[indexOf.mood] ?? '');

function isHeaderRow(cells: string[], { names, indexOf }: Columns): boolean {
  if (/\d/.test(cells[indexOf.date] ?? '')) return false;
  const moodHeading = names[indexOf.mood]?.toLowerCase();
  return cells.some((cell) => cell.trim().toLowerCase() === moodHeading) && !!parseHeader(cells);
}

const parseHeader = (cells: string[]): Columns | null =>
  cells.some((cell) => /^\d+[-./]\d+[-./]\d/.test(cell)) ? null : columnsOf(cells);

/** A spreadsheet that expects another separator opens each row as one cell, and saves it so. */
function unwrapped(cells: string[], delimiter: string, { names }: Columns): string[] {
  if (cells.length > 1) return cells;
  const { data } = Papa.parse<string[]>(cells.join(), { delimiter, newline: '\n' });
  return data.length === 1 && data[0]?.length === names.length ? data[0] : cells;
}

/** Such a spreadsheet also splits notes at its own delimiter, and then pads every row with it. */
async function removeOuterDelimiter(text: string, pace: Pace): Promise<string> {
  const lastHeading = findHeader(text).columns.names.at(-1);
  const outerDelimiter = [';', ','].find((delimiter) => lastHeading?.endsWith(delimiter));
  if (!outerDelimiter) return text;

  const lines: string[] = [];
  await parseRows(text, outerDelimiter, pace, ({ number, cells }) => {
    const cellCount = cells.findLastIndex((cell) => cell !== '') + 1;
    lines[number - 1] = cells.slice(0, cellCount).join(outerDelimiter);
  });
  return lines.join('\n');
}

/** The row and delimiter that name the most columns. A title can mention a date and a mood too. */
function findHeader(text: string): Header {
  const { characters, rows } = HEADER_SEARCH_LIMIT;
  const candidates = delimiters.flatMap((delimiter) => {
    const config = { delimiter, newline: '\n', preview: rows } as const;
    return Papa.parse<string[]>(text.slice(0, characters), config).data.flatMap((cells, index) => {
      const columns = parseHeader(cells);
      return columns ? { columns, delimiter, rowNumber: index + 1 } : [];
    });
  });
  const countFields = ({ columns }: Header): number => Object.keys(columns.indexOf).length;
  const [header] = candidates.sort((a, b) => countFields(b) - countFields(a));
  if (!header) {
    throw new Refusal(
      'No date column and mood column were found. Put the headings “Date” and “Mood” above them, and save the file as “CSV UTF-8”.',
    );
  }

  const { names, indexOf } = header.columns;
  if (
    [indexOf.date, indexOf.mood].every((index) => names.includes(names[index] ?? '', index + 1))
  ) {
    throw new Refusal(
      'This file has tables side by side. Move them under one another, so that it has one date column and one mood column.',
    );
  }
  return header;
}
