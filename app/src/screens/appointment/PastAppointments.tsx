import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import type { PastAppointment } from '../../core/appointment/Appointment';
import { limits } from '../../core/diary/text';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Confirm } from '../../ui/Confirm';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useFormats, useSession } from '../context';
import { useAttempt } from '../useAttempt';
import { TextSheet } from './TextSheet';

const AT_A_TIME = 10;

export const PastAppointments = observer(function PastAppointments() {
  const { past } = useSession().appointment;
  const [shown, setShown] = useState(AT_A_TIME);
  if (past.length === 0) return null;

  return (
    <>
      <Text variant="heading" style={{ marginTop: 8 }}>
        Past appointments
      </Text>
      {past.slice(0, shown).map((held) => (
        <PastCard key={held.id} held={held} />
      ))}
      {past.length > shown && (
        <TextButton label="Show earlier ones" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </>
  );
});

function PastCard({ held }: { held: PastAppointment }): ReactNode {
  const { appointment, diary } = useSession();
  const attempt = useAttempt();
  const date = useFormats().day(held.day, 'full');
  const [dialog, setDialog] = useState<'note' | 'delete' | null>(null);
  const noteLabel = held.agreed ? 'Edit note' : 'Note what was agreed';

  return (
    <Card gap={4} style={{ paddingBottom: 4 }}>
      <Text variant="strong">{date}</Text>
      {held.agreed ? <Text selectable>{held.agreed}</Text> : null}
      <Row wrap spread>
        <TextButton
          small
          label={noteLabel}
          spoken={`${noteLabel}, ${date}`}
          onPress={() => setDialog('note')}
        />
        <TextButton
          small
          tone="muted"
          label="Delete"
          spoken={`Delete, ${date}`}
          onPress={() => setDialog('delete')}
        />
      </Row>
      {dialog === 'note' && (
        <TextSheet
          title={date}
          label="What was agreed"
          initial={held.agreed}
          limit={limits.note}
          onSave={(text) => appointment.noteAgreed(held, text)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <Confirm
          urgent
          title="Delete this appointment?"
          message="Its date and your note will be removed from every phone. Your clips are not affected."
          confirmLabel="Delete appointment"
          onConfirm={() => attempt(() => diary.delete([held.id]))}
          onCancel={() => setDialog(null)}
        />
      )}
    </Card>
  );
}
