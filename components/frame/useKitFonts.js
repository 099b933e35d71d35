import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { font } from '../theme';

/** True once the fonts have loaded or failed: the app is usable without them. */
export function useKitFonts() {
  const [loaded, error] = useFonts({
    [font.regular]: IBMPlexSansArabic_400Regular,
    [font.strong]: IBMPlexSansArabic_600SemiBold,
    ...Feather.font,
  });
  return loaded || error !== null;
}
