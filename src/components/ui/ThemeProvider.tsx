import { StatusBar } from 'expo-status-bar';
import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import type { Colors } from '../../constants/colors';
import { FONT_FAMILIES } from '../../constants/typography';
import { COLORS_BY_SCHEME, ColorSchemeContext } from '../../hooks/useTheme';
import { DialogBackground } from './DialogBackground';
import { Icon } from './Icon';

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    // The weight is part of the font file; a fontWeight would make Android fall back to Roboto.
    fonts: configureFonts({
      config: {
        fontFamily: FONT_FAMILIES.pretendard.medium,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.surface,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.onPrimaryContainer,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.textSecondary,
      outlineVariant: colors.border,
      error: colors.onWrongContainer,
      backdrop: colors.scrim,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryContainer,
      elevation: {
        ...mapValues(baseTheme.colors.elevation, () => colors.surface),
        level0: 'transparent',
      },
    },
  };
}

const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, COLORS_BY_SCHEME.light),
  dark: createPaperTheme(MD3DarkTheme, COLORS_BY_SCHEME.dark),
};

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name} size={size} color={color ?? COLORS_BY_SCHEME.light.text} />
  ),
};

/** Follows the system's light or dark setting. Dialogs render at this level of the tree. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={scheme}>
      <PaperProvider theme={PAPER_THEMES[scheme]} settings={PAPER_SETTINGS}>
        <StatusBar style="auto" />
        <DialogBackground>{children}</DialogBackground>
      </PaperProvider>
    </ColorSchemeContext>
  );
}
