import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semiBold, bold } = fontFamilies;

// Inter's tabular forms also widen the hyphen, so running text does not use them.
export const tabularNumerals = { fontVariant: ['tabular-nums'] } satisfies TextStyle;

const figures = { fontFamily: bold, ...tabularNumerals };

export const typography = {
  price: { ...figures, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  headline: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { ...figures, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subtitle: { ...figures, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: semiBold, fontSize: 13, lineHeight: 18, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Returns true once loading has finished. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  return isLoaded || error !== null;
}
