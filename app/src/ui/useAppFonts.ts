import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fonts } from './theme';

/** True once they have loaded, or failed to: the system's font is better than no app. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.heading]: Fraunces_600SemiBold,
    [fonts.regular]: Figtree_400Regular,
    [fonts.strong]: Figtree_600SemiBold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
