import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton, useInputColors } from '../../../components';
import { createThemedStyles, fontFamilies, radii } from '../../../theme';

const MAX_QUERY_LENGTH = 200;

interface AddressInputProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  left: ReactNode;
  /** The input whose suggestions are listed. Only it has a clear button. */
  isActive: boolean;
  ref?: Ref<TextInput>;
}

export function AddressInput({ label, left, isActive, ...inputProps }: AddressInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputColors = useInputColors();

  return (
    <View style={[styles.row, isActive && styles.activeRow]}>
      {left}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        selectTextOnFocus
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...inputColors}
        {...inputProps}
      />
      {isActive && inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="textSecondary"
          label={t('passenger.places.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

/** The card around the inputs of the pickup and the dropoff. */
export function AddressInputGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { padding: 4, borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    borderRadius: radii.card - 4,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
  },
  activeRow: { borderColor: colors.accent, backgroundColor: colors.background },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    // The row's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
