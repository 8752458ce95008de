import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Dialog, RadioRow, type DialogProps, type IconName } from '../../components';

type Choice<Value> = {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
  disabled?: boolean;
};

export type ChoiceDialogProps<Value> = Omit<DialogProps, 'actions' | 'children'> & {
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  isSaving?: boolean;
};

/** A dialog in which one tap selects a value. */
export function ChoiceDialog<Value extends string>({
  choices,
  selectedValue,
  onSelect,
  isSaving = false,
  ...dialogProps
}: ChoiceDialogProps<Value>) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      actions={
        <Button
          variant="text"
          label={t('common.cancel')}
          loading={isSaving}
          onPress={dialogProps.onDismiss}
        />
      }
    >
      <View role="radiogroup" aria-label={dialogProps.title}>
        {choices.map(({ value, disabled, ...rowProps }) => (
          <RadioRow
            key={value}
            selected={value === selectedValue}
            disabled={disabled || isSaving}
            onPress={() => onSelect(value)}
            {...rowProps}
          />
        ))}
      </View>
    </Dialog>
  );
}
