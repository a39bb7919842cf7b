import { momentAt } from '../../core/diary/days';
import { useCore, useFormats } from '../context';

/** Spells the day that an instant falls on where the phone is. */
export function useDateOf(): (instant: string | number) => string {
  const { clock } = useCore().ports;
  const formats = useFormats();
  return (instant) =>
    formats.day(momentAt(new Date(instant).getTime(), clock).day, 'shortWithYear');
}
