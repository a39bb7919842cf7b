import { useState, type ReactNode } from 'react';
import type { Graphs } from '../../core/insights/graphs';
import { fittingUnit, seriesOf, type Period, type Series } from '../../core/insights/series';
import { units, type Unit } from '../../core/insights/units';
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

/** A graph over time, with its units and its pages. */
export function SeriesCard(props: Props): ReactNode {
  const { graphs, first, finest, summary, describe, onOpen, children } = props;
  const formats = useFormats();
  const [zoom, setZoom] = useState<{ unit: Unit; page: number }>();
  const series = zoom ? seriesOf(graphs.days, graphs.span, { ...zoom, size: first.size }) : first;
  const { unit } = series;
  const title = props.title(unit);
  const coarsest = fittingUnit(graphs.span, first.size);

  return (
    <GraphCard
      title={title}
      summary={summary}
      rows={() =>
        series.periods.toReversed().map((period) => ({
          title: periodName(period.span, unit, formats),
          detail: describe(period),
          onPress: period.count > 0 ? () => onOpen(period) : undefined,
        }))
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
    </GraphCard>
  );
}
