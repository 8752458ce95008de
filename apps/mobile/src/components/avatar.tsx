import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { Icon } from './icon';
import { Text } from './text';

/** The initial of `name`, or a silhouette when `name` is empty. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const styles = useStyles();
  const [initial] = name.trim().toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {initial ? (
        <Text
          variant="subtitle"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="accent" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentContainer,
  },
}));
