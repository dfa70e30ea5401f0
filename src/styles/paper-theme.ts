import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './tokens';

const { card, ink, teal, tealTint, white } = colors;

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: teal,
    onPrimary: white,
    primaryContainer: tealTint,
    onPrimaryContainer: teal,
    secondary: teal,
    secondaryContainer: tealTint,
    onSecondaryContainer: teal,
    tertiary: teal,
    tertiaryContainer: tealTint,
    onTertiaryContainer: teal,
    inversePrimary: tealTint,
    background: colors.page,
    onBackground: ink,
    surface: card,
    onSurface: ink,
    surfaceVariant: colors.hairline,
    onSurfaceVariant: colors.quiet,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: card,
      level2: card,
      level3: card,
      level4: card,
      level5: card,
    },
  },
};
