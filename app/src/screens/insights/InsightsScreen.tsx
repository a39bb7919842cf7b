import { observer } from 'mobx-react-lite';
import { memo, useState } from 'react';
import { today, type Day } from '../../core/diary/days';
import type { Entry, Tag } from '../../core/diary/records';
import { graphsOf } from '../../core/insights/graphs';
import { ranges, shortestWithTrends, type Range } from '../../core/insights/ranges';
import { Chip, Chips } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useSession } from '../context';
import { HelpLink } from '../HelpLink';
import { TooFew } from './TooFew';
import { Trends } from './Trends';
import { useWhileSeen } from './useWhileSeen';
import { rangeName } from './words';
import { YearCard } from './YearCard';

export const InsightsScreen = observer(function InsightsScreen() {
  const { diary, ports } = useSession();
  const entries = useWhileSeen(() => (diary.loaded ? diary.entries : null));
  const tagsById = useWhileSeen(() => diary.tags.byId);
  const day = useWhileSeen(() => today(ports.clock));
  return (
    <Screen title="Insights" action={<HelpLink />}>
      {entries ? (
        <Insights entries={entries} tagsById={tagsById} today={day} />
      ) : (
        <EmptyState title="Reading your diary…" />
      )}
    </Screen>
  );
});

interface Props {
  entries: readonly Entry[];
  tagsById: ReadonlyMap<string, Tag>;
  today: Day;
}

const Insights = memo(function Insights({ entries, tagsById, today }: Props) {
  const [range, setRange] = useState<Range>(30);
  const graphs = graphsOf(entries, tagsById, range, today);
  return (
    <>
      <Chips role="radiogroup" label="Range">
        {ranges.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={rangeName(choice)}
            selected={choice === range}
            onPress={() => setRange(choice)}
          />
        ))}
      </Chips>
      {graphs ? (
        <>
          <Trends key={range} graphs={graphs} />
          <YearCard entries={entries} today={today} />
        </>
      ) : (
        <TooFew longer={shortestWithTrends(entries, today)} onChoose={setRange} />
      )}
    </>
  );
});
