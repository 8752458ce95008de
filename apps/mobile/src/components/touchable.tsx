import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../theme';

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button role and press feedback clipped to the border radius. */
export function Touchable({ children, ...touchableProps }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <TouchableRipple role="button" borderless rippleColor={colors.pressed} {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
