import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Unlock } from '../core/ports/Unlock';

export const unlock: Unlock = {
  // `isEnrolledAsync` would miss a phone that has only a passcode.
  available: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async prompt(promptMessage) {
    if (!(await unlock.available())) return 'unavailable';
    // Android rejects when the app has left the screen.
    const result = await authenticateAsync({ promptMessage }).catch(() => null);
    return result?.success ? 'passed' : 'refused';
  },
};
