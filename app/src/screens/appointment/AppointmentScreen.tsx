import { useState, type ReactNode } from 'react';
import { Button, TextButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { ExtractList } from './ExtractList';
import { FinishSheet } from './FinishSheet';
import { PastAppointments } from './PastAppointments';
import { PointList } from './PointList';

export function AppointmentScreen({ navigation }: ScreenProps<'Appointment'>): ReactNode {
  const [finishing, setFinishing] = useState(false);
  return (
    <Screen
      title="Next appointment"
      onBack={() => navigation.goBack()}
      footer={<Button label="Preview and present" onPress={() => navigation.navigate('Summary')} />}
    >
      <PointList />
      <ExtractList />
      <TextButton
        icon="checkmark-done"
        label="Finish appointment"
        onPress={() => setFinishing(true)}
      />
      <PastAppointments />
      <FinishSheet open={finishing} onClose={() => setFinishing(false)} />
    </Screen>
  );
}
