import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_700Bold_Italic } from '@expo-google-fonts/figtree/700Bold_Italic';
import { useFonts } from 'expo-font';

/** Loads the bundled fonts. Returns true once loading has ended; on failure the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Figtree_400Regular,
    Figtree_400Regular_Italic,
    Figtree_600SemiBold,
    Figtree_700Bold,
    Figtree_700Bold_Italic,
  });
  return isLoaded || error !== null;
}
