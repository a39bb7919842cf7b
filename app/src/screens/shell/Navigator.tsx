import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { Session } from '../../core/Session';
import { useReducedMotion } from '../../ui/useReducedMotion';
import { BackupKeyScreen } from '../account/BackupKeyScreen';
import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { PhonesScreen } from '../account/PhonesScreen';
import { RecoveryCodeScreen } from '../account/RecoveryCodeScreen';
import { AppointmentScreen } from '../appointment/AppointmentScreen';
import { ExtractScreen } from '../appointment/ExtractScreen';
import { SummaryScreen } from '../appointment/SummaryScreen';
import { CheckInScreen } from '../entry/CheckInScreen';
import { EditEntryScreen } from '../entry/EditEntryScreen';
import { EntryScreen } from '../entry/EntryScreen';
import { ExerciseScreen } from '../exercises/ExerciseScreen';
import { CrisisPlanScreen } from '../help/CrisisPlanScreen';
import { MessageScreen } from '../help/MessageScreen';
import { ReviewScreen } from '../record/ReviewScreen';
import { ReminderScreen } from '../reminder/ReminderScreen';
import type { Routes } from '../routes';
import { BackupScreen } from '../settings/BackupScreen';
import { TagsScreen } from '../tags/TagsScreen';
import { ExportScreen } from '../transfer/ExportScreen';
import { ImportScreen } from '../transfer/ImportScreen';
import { RecoverScreen } from '../welcome/RecoverScreen';
import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** Being signed in decides which routes exist. */
export function Navigator({ session }: { session: Session | null }): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  // Swiping back from anywhere, as iOS 26 does by default, would steal drags from the seek bar.
  const options = { headerShown: false, fullScreenGestureEnabled: false, animation } as const;
  return (
    <Stack.Navigator key={session?.id} screenOptions={options}>
      {session ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Entry" component={EntryScreen} />
          <Stack.Screen name="EditEntry" component={EditEntryScreen} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="Tags" component={TagsScreen} />
          <Stack.Screen name="Exercise" component={ExerciseScreen} />
          <Stack.Screen name="CrisisPlan" component={CrisisPlanScreen} />
          <Stack.Screen name="Message" component={MessageScreen} />
          <Stack.Screen name="Reminder" component={ReminderScreen} />
          <Stack.Screen name="Appointment" component={AppointmentScreen} />
          <Stack.Screen name="Extract" component={ExtractScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
          <Stack.Screen name="BackupKey" component={BackupKeyScreen} />
          <Stack.Screen name="Phones" component={PhonesScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Recover" component={RecoverScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
