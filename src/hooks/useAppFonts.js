import Ionicons from '@expo/vector-icons/Ionicons';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_600SemiBold } from '@expo-google-fonts/vazirmatn/600SemiBold';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import { useFonts } from 'expo-font';

const FONTS = {
  Vazirmatn_400Regular,
  Vazirmatn_600SemiBold,
  Vazirmatn_700Bold,
  WorkSans_400Regular,
  WorkSans_600SemiBold,
  WorkSans_700Bold,
  ...Ionicons.font,
};

/** Returns whether the bundled fonts are loaded. A failure goes to the error boundary. */
export function useAppFonts() {
  const [areFontsLoaded, error] = useFonts(FONTS);
  if (error) throw error;
  return areFontsLoaded;
}
