import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_500Medium } from '@expo-google-fonts/heebo/500Medium';
import { Heebo_600SemiBold } from '@expo-google-fonts/heebo/600SemiBold';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

export const FONT_ASSETS = {
  'Inter-regular': Inter_400Regular,
  'Inter-medium': Inter_500Medium,
  'Inter-semibold': Inter_600SemiBold,
  'Inter-bold': Inter_700Bold,
  'Heebo-regular': Heebo_400Regular,
  'Heebo-medium': Heebo_500Medium,
  'Heebo-semibold': Heebo_600SemiBold,
  'Heebo-bold': Heebo_700Bold,
  ...Ionicons.font,
};

/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export function getFontFamily(weight: FontWeight, isHebrew: boolean): string {
  return `${isHebrew ? 'Heebo' : 'Inter'}-${weight}`;
}
