import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { radii, type ColorName, type Tone } from '../theme';
import { Icon, IconCircle, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ListRowProps extends AccessibilityProps {
  /** A string, or Text elements for mixed styles. */
  title: ReactNode;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  iconTone?: Tone;
  left?: ReactNode;
  right?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  iconTone,
  left,
  right,
  hasChevron = false,
  onPress,
  disabled,
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={iconTone} /> : left}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, styles.pressable]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

interface RadioRowProps extends Pick<ListRowProps, 'subtitle' | 'icon' | 'left' | 'disabled'> {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, selected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      title={label}
      right={
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={selected ? 'accent' : 'textSecondary'}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  pressable: { marginHorizontal: -8, paddingHorizontal: 8, borderRadius: radii.control },
  texts: { flex: 1 },
});
