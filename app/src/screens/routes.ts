import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Diary: undefined;
  /** `asMessage` makes the clip the one that waits on Help now. */
  Record: { exerciseId?: string; promptIndex?: number; asMessage?: boolean } | undefined;
  Exercises: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type Routes = {
  Welcome: undefined;
  Recover: { email?: string } | undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Review: { draftId: string };
  Entry: { id: string };
  EditEntry: { id: string };
  CheckIn: undefined;
  Tags: undefined;
  Exercise: { id: string };
  CrisisPlan: undefined;
  Message: undefined;
  Reminder: undefined;
  Appointment: undefined;
  Extract: { clipId: string };
  Summary: undefined;
  Backup: undefined;
  Export: undefined;
  Import: undefined;
  ChangePassword: undefined;
  RecoveryCode: undefined;
  BackupKey: undefined;
  Phones: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

/** To reach a tab from anywhere: `popTo('Tabs', { screen: 'Diary' })`. */
export const useRoutes = (): NativeStackNavigationProp<Routes> =>
  useNavigation<NativeStackNavigationProp<Routes>>();
