import { useIsFocused } from '@react-navigation/native';
import { useOutOfSight } from '../../ui/Layer';

/** Screens stay mounted under others, and a player left alive there can freeze the camera. */
export function useInView(): boolean {
  const outOfSight = useOutOfSight();
  return useIsFocused() && !outOfSight;
}
