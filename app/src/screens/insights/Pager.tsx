import type { ReactNode } from 'react';
import type { Series } from '../../core/insights/series';
import { Stepper } from '../../ui/Stepper';
import { useFormats } from '../context';
import { periodTick } from './words';

interface Props {
  /** What is being paged, for the buttons' spoken names. */
  title: string;
  series: Series;
  onChange: (page: number) => void;
}

export function Pager({ title, series, onChange }: Props): ReactNode {
  const formats = useFormats();
  const { unit, page, pages, periods } = series;
  const [first, last] = [periods[0]?.span, periods.at(-1)?.span];
  if (!first || !last || (page === 0 && pages <= 1)) return null;

  return (
    <Stepper
      label={title}
      value={
        unit === 'day' || unit === 'week'
          ? formats.range({ from: first.from, to: last.to })
          : `${periodTick(first, unit, formats)} – ${periodTick(last, unit, formats)}`
      }
      hasPrevious={page < pages - 1}
      hasNext={page > 0}
      onPrevious={() => onChange(page + 1)}
      onNext={() => onChange(page - 1)}
      style={{ marginHorizontal: -12, marginBottom: -8 }}
    />
  );
}
