import { View } from 'react-native';

import { Icon } from '../../components';
import { createThemedStyles } from '../../theme';

/** The brand's speech bubble with a gift in it. */
export function GiftMark() {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Icon name="gift" size={22} color="onHighlight" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderBottomLeftRadius: 3,
    backgroundColor: colors.highlight,
  },
}));
