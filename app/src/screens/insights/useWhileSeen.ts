import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useOutOfSight } from '../../ui/Layer';

/**
 * Follows `read` while the screen can be seen, and otherwise keeps its last value. So an observer that
 * is out of sight observes nothing, and is still scrolled to the same place when the user comes back.
 */
export function useWhileSeen<T>(read: () => T): T {
  const [focused, outOfSight] = [useIsFocused(), useOutOfSight()];
  const [kept, keep] = useState(read);
  const value = focused && !outOfSight ? read() : kept;
  if (value !== kept) keep(value);
  return value;
}
