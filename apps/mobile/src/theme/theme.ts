import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
  type MD3Theme,
} from 'react-native-paper';

import { darkColors, lightColors, type Colors } from './colors';
import { fontFamilies } from './typography';

export type Theme = MD3Theme & { colors: Colors };

/** Overrides every Material colour role, so that no Paper component keeps its default purple. */
function createTheme(baseTheme: MD3Theme, colors: Colors): Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      ...colors,
      primaryContainer: colors.accentContainer,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      onSecondary: colors.surface,
      secondaryContainer: colors.accentContainer,
      onSecondaryContainer: colors.accent,
      tertiary: colors.highlight,
      onTertiary: colors.onHighlight,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      onErrorContainer: colors.error,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.outline,
      onSurfaceDisabled: colors.textSecondary,
      outlineVariant: colors.outline,
      inverseSurface: colors.banner,
      inverseOnSurface: colors.onBanner,
      inversePrimary: colors.onBanner,
      scrim: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}

/** Returns a hook that selects the style sheet of the current theme. Both sheets are built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}

/** The shadow of sheets and of controls over the map. Cards have none. */
export function createShadow(colors: Colors) {
  return { boxShadow: `0 4px 16px ${colors.shadow}` };
}
