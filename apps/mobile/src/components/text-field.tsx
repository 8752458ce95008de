import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, createThemedStyles, fontFamilies, radii, useTheme } from '../theme';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  prefix?: string;
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The props that give any TextInput the theme's caret, placeholder and keyboard colours. */
export function useInputColors(): TextInputProps {
  const { colors, dark } = useTheme();
  return {
    placeholderTextColor: colors.textSecondary,
    selectionColor: colors.accent,
    keyboardAppearance: dark ? 'dark' : 'light',
  };
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  prefix,
  right,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {prefix !== undefined && (
          <Text color="textSecondary" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputColors}
          {...inputProps}
        />
        {right}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

interface FieldMessageProps {
  error?: string;
  hint?: string;
  align?: 'left' | 'center';
}

/** The line under a field: `error` as an alert, otherwise `hint`. */
export function FieldMessage({ error, hint, align }: FieldMessageProps) {
  useAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" variant="caption" color="error" align={align}>
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary" align={align}>
      {hint}
    </Text>
  ) : null;
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a react-hook-form field, whose error message is already localised. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  prefix: { fontSize: 17 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 17,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, paddingVertical: 14, fontSize: 16, textAlignVertical: 'top' },
}));
