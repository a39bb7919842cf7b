import type { ReactNode } from 'react';
import type { Series } from '../../core/insights/series';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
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
    <Row spread gap={0} style={{ marginHorizontal: -12, marginBottom: -8 }}>
      <IconButton
        label={`${title}: earlier`}
        icon="chevron-back"
        tone="accent"
        disabled={page >= pages - 1}
        onPress={() => onChange(page + 1)}
      />
      <Text centered variant="label" aria-live="polite">
        {unit === 'day' || unit === 'week'
          ? formats.range({ from: first.from, to: last.to })
          : `${periodTick(first, unit, formats)} – ${periodTick(last, unit, formats)}`}
      </Text>
      <IconButton
        label={`${title}: later`}
        icon="chevron-forward"
        tone="accent"
        disabled={page === 0}
        onPress={() => onChange(page - 1)}
      />
    </Row>
  );
}
