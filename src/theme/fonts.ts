import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';
import { FONT_FAMILIES } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.bold]: Inter_700Bold,
    [FONT_FAMILIES.extraBold]: Inter_800ExtraBold,
  });
}
