import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { typography, useTheme, type ColorName, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Large variants scale less, as in the systems' own type scales. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  price: 1.2,
  headline: 1.3,
  title: 1.5,
};

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </PaperText>
  );
}
