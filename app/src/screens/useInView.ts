import { useIsFocused } from '@react-navigation/native';
import { useOutOfSight } from '../ui/Layer';

/** Whether this screen is focused and uncovered. A player left mounted on a hidden screen can freeze the camera. */
export function useInView(): boolean {
  const outOfSight = useOutOfSight();
  return useIsFocused() && !outOfSight;
}
