import type { ReactNode } from 'react';
import type { Patterns } from '../../core/insights/patterns';
import type { Span } from '../../core/insights/units';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useOpenDiary } from '../useOpenDiary';
import { countText, meanText } from './words';

interface Props {
  observation: Patterns['observations'][number];
  span: Span;
}

/** Describes and asks. It never says why. */
export function ObservationCard({ observation, span }: Props): ReactNode {
  const openDiary = useOpenDiary();
  const { group, rest, direction } = observation;
  const { subject } = group;
  const { verb, what, filter } =
    'when' in subject
      ? { verb: 'made', what: subject.when, filter: { only: subject } }
      : { verb: 'tagged', what: subject.name, filter: { tagIds: [subject.id] } };

  return (
    <Card soft gap={4} style={{ paddingBottom: 0 }}>
      <Text>
        You rated entries {verb} <Text variant="strong">{what}</Text> {direction} than the rest.
        What was different then?
      </Text>
      <Text variant="caption" tone="muted">
        {`${meanText(group)} from ${countText(group)}, and ${meanText(rest)} from the other ${countText(rest)}`}
      </Text>
      <TextButton
        label="See entries"
        spoken={`See entries ${verb} ${what}`}
        onPress={() => openDiary({ days: span, ...filter })}
        style={{ alignSelf: 'flex-start' }}
      />
    </Card>
  );
}
