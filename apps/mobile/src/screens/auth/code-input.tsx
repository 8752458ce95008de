import { StyleSheet, TextInput, View } from 'react-native';

import { Text, useInputColors } from '../../components';
import { createThemedStyles, radii } from '../../theme';
import { CODE_LENGTH } from './schemas';

type Props = {
  label: string;
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
};

const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** One cell per digit, under a single transparent input that supports paste and SMS autofill. */
export function CodeInput({ label, value, onChange, isInvalid }: Props) {
  const styles = useStyles();
  const { keyboardAppearance } = useInputColors();

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalid,
              index === value.length && styles.active,
            ]}
          >
            <Text variant="title">{value[index] ?? ''}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={keyboardAppearance}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
