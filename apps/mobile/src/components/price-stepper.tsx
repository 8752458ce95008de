import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPrice } from '../lib/format';
import { usePlatform } from '../platform';
import { BUTTON_HEIGHT, createThemedStyles, radii, typography, useTheme } from '../theme';
import { MAX_FONT_SCALES, Text } from './text';
import { FieldMessage, useInputColors } from './text-field';
import { Touchable } from './touchable';

const MAX_DIGIT_COUNT = 6;

/** Reads whole roubles from typed or pasted text: "1 200 ₽" → 1200, "199,90" → 199, "" → 0. */
export function parsePrice(text: string): number {
  const digits = text.replace(/[.,]\d{0,2}(?!\d).*/, '').replace(/\D/g, '');
  return Number(digits.slice(0, MAX_DIGIT_COUNT));
}

interface PriceStepperProps {
  /** 0 shows an empty field. */
  value: number;
  onChange: (price: number) => void;
  /** The accessibility label of the field. */
  label: string;
  /** The buttons keep the price from `min` to `max`. A typed price can be outside that range. */
  min: number;
  max: number;
  step?: number;
  hint?: string;
  error?: string;
}

/** An editable price between decrease and increase buttons. It must be inside a MapSheet. */
export function PriceStepper({
  value,
  onChange,
  label,
  min,
  max,
  step = 10,
  hint,
  error,
}: PriceStepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputColors = useInputColors();
  const { SheetTextInput } = usePlatform();
  const color = error ? 'error' : 'text';
  const sizeStyle = value >= 10_000 && styles.compact;

  function changeBy(difference: number) {
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <StepButton
          text={`−${step}`}
          label={t('common.price.decrease', { step: formatPrice(step) })}
          disabled={value <= min}
          onPress={() => changeBy(-step)}
        />
        <View style={styles.price}>
          <View>
            {/* A TextInput has no intrinsic width; this invisible copy of its text sets it. */}
            <Text aria-hidden variant="price" style={[styles.widthSource, sizeStyle]}>
              {value}
            </Text>
            <SheetTextInput
              aria-label={label}
              value={value === 0 ? '' : String(value)}
              placeholder="0"
              onChangeText={(text) => onChange(parsePrice(text))}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              maxFontSizeMultiplier={MAX_FONT_SCALES.price}
              style={[StyleSheet.absoluteFill, styles.input, sizeStyle, { color: colors[color] }]}
              {...inputColors}
            />
          </View>
          <Text aria-hidden variant="price" color={color} style={sizeStyle}>
            ₽
          </Text>
        </View>
        <StepButton
          text={`+${step}`}
          label={t('common.price.increase', { step: formatPrice(step) })}
          disabled={value >= max}
          onPress={() => changeBy(step)}
        />
      </View>
      <FieldMessage align="center" error={error} hint={hint} />
    </View>
  );
}

interface StepButtonProps {
  text: string;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function StepButton({ text, label, disabled, onPress }: StepButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.stepButton, disabled && styles.disabled]}
    >
      <Text variant="button" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  price: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  widthSource: { minWidth: 44, paddingHorizontal: 7, opacity: 0 },
  compact: { fontSize: 30 },
  input: {
    width: '100%',
    padding: 0,
    fontFamily: typography.price.fontFamily,
    fontSize: typography.price.fontSize,
    letterSpacing: typography.price.letterSpacing,
    fontVariant: typography.price.fontVariant,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  stepButton: {
    width: 72,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  disabled: { opacity: 0.45 },
}));
