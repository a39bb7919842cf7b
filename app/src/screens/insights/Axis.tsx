import type { ReactNode } from 'react';
import type { Series } from '../../core/insights/series';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useFormats } from '../context';
import { periodTick } from './words';

const MOST_DATES = 5;

interface Props {
  labels: string[];
  /** Pushes the labels to the two ends, rather than giving each an equal column. */
  spread?: boolean;
}

/** The labels under a graph. Its targets speak them. */
export function Axis({ labels, spread }: Props): ReactNode {
  return (
    <Row aria-hidden gap={0} spread={spread} style={{ alignItems: 'flex-start' }}>
      {labels.map((label, index) => (
        <Text
          key={index}
          centered
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.1}
          adjustsFontSizeToFit
          numberOfLines={label.split(' ').length}
          style={[{ fontSize: 12 }, !spread && { flex: 1, minWidth: 0 }]}
        >
          {label}
        </Text>
      ))}
    </Row>
  );
}

/** Names every period where they fit, and otherwise the first, the middle and the last. */
export function TimeAxis({ series: { unit, periods } }: { series: Series }): ReactNode {
  const formats = useFormats();
  if (unit === 'day' && periods.length === 7)
    return <Axis labels={periods.map(({ span }) => formats.day(span.from, 'shortWeekday'))} />;

  const last = periods.length - 1;
  const crowded = periods.length > MOST_DATES;
  const named = periods.filter((_, at) => !crowded || [0, Math.floor(last / 2), last].includes(at));
  return (
    <Axis spread={crowded} labels={named.map(({ span }) => periodTick(span, unit, formats))} />
  );
}
