// A spreadsheet runs a cell that starts with one of these characters, unless an apostrophe precedes it.
// Where its delimiter is not the comma it ignores our quotes, so a cell can also start inside a value:
// after a semicolon, a tab or a line break.
const cellStart = '(^|[;\\t\\r\\n])';
const formulaStart = `(?=['" ]*[=+\\-@＝＋－＠])`;
const unescapedFormula = new RegExp(`${cellStart}${formulaStart}`, 'g');
const escapedFormula = new RegExp(`${cellStart}'${formulaStart}`, 'g');

export const escapeFormulas = (text: string): string => text.replace(unescapedFormula, "$1'");

export const unescapeFormulas = (text: string): string => text.replace(escapedFormula, '$1');
