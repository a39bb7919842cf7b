import { observer } from 'mobx-react-lite';
import { counted } from '../../core/diary/text';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { TagPill } from '../../ui/TagPill';
import { Text } from '../../ui/Text';
import { useFormats, useSession } from '../context';
import { MoodLine } from '../insights/MoodLine';
import { Point } from './Point';

/** The preview and Presentation both draw this, so that the clinician sees what the user saw. */
export const SummaryCards = observer(function SummaryCards() {
  const { summary, points } = useSession().appointment;
  const formats = useFormats();
  const { span, days, daysRecorded, mood, tags } = summary;

  return (
    <>
      <Card title="My mood, as I rated it">
        <Text variant="small" tone="muted">
          {`${formats.range(span)} · recorded on ${daysRecorded} of ${counted(days, 'day')}`}
        </Text>
        {daysRecorded > 0 && <MoodLine series={mood} />}
        {tags.length > 0 && (
          <Row wrap gap={4} role="group" aria-label="Most used tags">
            {tags.map(([{ id, name, color }, count]) => (
              <TagPill key={id} name={`${name} · ${count}`} color={color} />
            ))}
          </Row>
        )}
      </Card>
      {points.length > 0 && (
        <Card title="Things I want to say">
          {points.map(({ id, text }, index) => (
            <Point key={id} index={index} text={text} />
          ))}
        </Card>
      )}
    </>
  );
});
