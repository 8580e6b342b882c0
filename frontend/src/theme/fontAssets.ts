// The packages' root modules would bundle every weight and every icon set.
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

import { fontFamilies } from './typography';

export const fontAssets: Record<string, FontSource> = {
  [fontFamilies.medium]: Manrope_500Medium,
  [fontFamilies.semiBold]: Manrope_600SemiBold,
  [fontFamilies.bold]: Manrope_700Bold,
  [fontFamilies.extraBold]: Manrope_800ExtraBold,
  ...Ionicons.font,
};
