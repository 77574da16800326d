import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Orbitron_600SemiBold } from '@expo-google-fonts/orbitron/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.display]: Orbitron_600SemiBold,
  [fontFamilies.body]: Poppins_400Regular,
  [fontFamilies.bodyStrong]: Poppins_600SemiBold,
  ...MaterialCommunityIcons.font,
};
