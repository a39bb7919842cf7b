import { minuteOf, minuteOfFraction } from './times';

const dayFraction = /^0[.,](\d+)$/;

/** A file's times. Whether "0.25" is 00:25 or a quarter of a day depends on the other cells. */
export class TimeColumn {
  private readonly minutes = new Map<string, number | null>();
  private hasFractions = false;

  add(cell: string): void {
    if (cell === '' || this.minutes.has(cell)) return;
    this.minutes.set(cell, minuteOf(cell));
    const [, decimals = ''] = dayFraction.exec(cell) ?? [];
    if (decimals.length > 2) this.hasFractions = true;
  }

  /** The minute of the day, or null if `cell` is not a time. Call it after the last `add`. */
  getMinute(cell: string): number | null {
    return this.hasFractions && dayFraction.test(cell)
      ? minuteOfFraction(Number(cell.replace(',', '.')))
      : (this.minutes.get(cell) ?? null);
  }

  findInvalidCell(): string | undefined {
    return [...this.minutes.keys()].find((cell) => this.getMinute(cell) === null);
  }
}
