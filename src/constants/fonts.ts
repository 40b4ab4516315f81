import { Jua_400Regular } from '@expo-google-fonts/jua/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS: Record<string, number> = {
  [FONT_FAMILIES.jua.medium]: Jua_400Regular,
  [FONT_FAMILIES.jakarta.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.jakarta.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILIES.pretendard.medium]: require('pretendard/dist/public/static/Pretendard-Medium.otf'),
  [FONT_FAMILIES.pretendard.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
  ...FontAwesome6.font,
};
