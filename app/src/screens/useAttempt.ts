import { useCore } from './context';

/** Makes a change to the diary, and tells the user if the phone could not store it. True when it did. */
export function useAttempt(): (change: () => void) => boolean {
  const { notices } = useCore();
  return (change) => {
    try {
      change();
      return true;
    } catch {
      notices.problem('That could not be saved. Check that your phone has space, then try again.');
      return false;
    }
  };
}
