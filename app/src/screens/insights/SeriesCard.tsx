import { useState, type ReactNode } from 'react';
import type { Graphs } from '../../core/insights/graphs';
import { fittingUnit, seriesOf, type Period, type Series } from '../../core/insights/series';
import { units, type Unit } from '../../core/insights/units';
import { IconButton } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { useFormats } from '../context';
import { GraphCard } from './GraphCard';
import { Pager } from './Pager';
import { UnitChoice } from './UnitChoice';
import { periodName } from './words';

interface Props {
  graphs: Graphs;
  /** Shown until the user asks for another unit or page. */
  first: Series;
  finest: Unit;
  title: (unit: Unit) => string;
  summary: string;
  describe: (period: Period) => string;
  onOpen: (period: Period) => void;
  children: (series: Series) => ReactNode;
}

/** A graph over time, with its units, its pages and the same figures as a list. */
export function SeriesCard(props: Props): ReactNode {
  const { graphs, first, finest, summary, describe, onOpen, children } = props;
  const formats = useFormats();
  const [listed, setListed] = useState(false);
  const [zoom, setZoom] = useState<{ unit: Unit; page: number }>();
  const series = zoom ? seriesOf(graphs.days, graphs.span, { ...zoom, size: first.size }) : first;
  const { unit } = series;
  const title = props.title(unit);
  const coarsest = fittingUnit(graphs.span, first.size);

  return (
    <GraphCard
      title={title}
      summary={summary}
      action={
        <IconButton
          label={`${title} as a list`}
          icon="list-outline"
          tone="muted"
          size={22}
          onPress={() => setListed(true)}
        />
      }
    >
      <UnitChoice
        label={`${title}: detail`}
        choices={units.slice(units.indexOf(finest), units.indexOf(coarsest) + 1)}
        value={unit}
        onChange={(chosen) => setZoom({ unit: chosen, page: 0 })}
      />
      {children(series)}
      <Pager title={title} series={series} onChange={(page) => setZoom({ unit, page })} />
      {listed && (
        <Sheet title={title} onClose={() => setListed(false)}>
          <Column gap={0}>
            {series.periods.toReversed().map((period) => {
              const open = (): void => {
                setListed(false);
                onOpen(period);
              };
              return (
                <ListRow
                  key={period.span.from}
                  title={periodName(period.span, unit, formats)}
                  detail={describe(period)}
                  onPress={period.count > 0 ? open : undefined}
                />
              );
            })}
          </Column>
        </Sheet>
      )}
    </GraphCard>
  );
}
