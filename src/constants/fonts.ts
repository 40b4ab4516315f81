import { Jua_400Regular } from '@expo-google-fonts/jua/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS: Record<string, number> = {
  [FONT_FAMILIES.heading]: Jua_400Regular,
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
  ...FontAwesome6.font,
};
