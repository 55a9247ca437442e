import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { MONO_FONT_FAMILY } from '../theme';

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ [MONO_FONT_FAMILY]: JetBrainsMono_700Bold, ...Ionicons.font });
  return isLoaded || error !== null;
}
