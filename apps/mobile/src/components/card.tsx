import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii } from '../theme';

export { Divider } from 'react-native-paper';

interface CardProps extends ViewProps {
  variant?: 'outline' | 'filled';
}

export function Card({ variant = 'outline', style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 10, padding: 14, borderRadius: radii.card },
  outline: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  filled: { backgroundColor: colors.surfaceVariant },
}));
