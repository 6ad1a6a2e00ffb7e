import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES[500]]: Inter_500Medium,
  [FONT_FAMILIES[700]]: Inter_700Bold,
  [FONT_FAMILIES[800]]: Inter_800ExtraBold,
  Feather: require('@react-native-vector-icons/feather/fonts/Feather.ttf'),
};
