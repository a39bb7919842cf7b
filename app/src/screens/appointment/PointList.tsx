import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { POINT_LIMIT } from '../../core/appointment/Appointment';
import { IconButton, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useSession } from '../context';
import { useRoutes } from '../routes';
import { useAttempt } from '../useAttempt';
import { MovableRow } from './MovableRow';
import { Point } from './Point';
import { TextSheet } from './TextSheet';

export const PointList = observer(function PointList() {
  const { appointment } = useSession();
  const navigation = useRoutes();
  const attempt = useAttempt();
  const [typed, setTyped] = useState('');
  const [editingId, setEditingId] = useState<string | null>(null);
  const { points } = appointment;
  const editing = points.find(({ id }) => id === editingId);

  const add = (): void => {
    if (attempt(() => appointment.addPoint(typed))) setTyped('');
  };
  // Text left in the box becomes a point.
  useEffect(() => navigation.addListener('blur', add));
  useEffect(() => navigation.addListener('beforeRemove', add));

  return (
    <Card title="Things I want to say">
      {points.length === 0 ? (
        <Text variant="small" tone="muted">
          Whatever you do not want to forget, or would find hard to say aloud.
        </Text>
      ) : (
        <Column gap={0}>
          {points.map(({ id, text }, index) => (
            <MovableRow
              key={id}
              label={`Edit ${text}`}
              onPress={() => setEditingId(id)}

              name={text}
              index={index}
              count={points.length}
              onMove={(by) => appointment.movePoint(id, by)}
            >
              <Point index={index} text={text} />
            </MovableRow>
          ))}
        </Column>
      )}
      <TextField
        label="Add something to say"
        placeholder="Add something to say"
        value={typed}
        limit={POINT_LIMIT}
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={add}
        after={
          typed !== '' && <IconButton label="Add" icon="add-circle" tone="accent" onPress={add} />
        }
      />
      {editing && (
        <TextSheet
          title="Something to say"
          label="In your words"
          initial={editing.text}
          limit={POINT_LIMIT}
          onSave={(text) => appointment.editPoint(editing.id, text)}
          onClose={() => setEditingId(null)}
        >
          <TextButton
            tone="urgent"
            label="Remove"
            onPress={() => attempt(() => appointment.editPoint(editing.id, ''))}
          />
        </TextSheet>
      )}
    </Card>
  );
});
