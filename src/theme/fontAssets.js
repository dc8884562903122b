import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { fontFamilies } from './typography';

export const fontAssets = {
  ...MaterialCommunityIcons.font,
  [fontFamilies.regular]: Barlow_400Regular,
  [fontFamilies.medium]: Barlow_500Medium,
  [fontFamilies.semiBold]: Barlow_600SemiBold,
  [fontFamilies.display]: BarlowCondensed_700Bold,
};
