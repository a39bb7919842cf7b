/** A spreadsheet would run such a cell, so our CSV puts an apostrophe in front of it. */
export const looksLikeFormula = /^'*[=+\-@\t\r＝＋－＠]/;

export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && looksLikeFormula.test(cell) ? cell.slice(1) : cell;
