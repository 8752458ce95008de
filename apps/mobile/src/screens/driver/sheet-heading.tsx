import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';

export function SheetHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
