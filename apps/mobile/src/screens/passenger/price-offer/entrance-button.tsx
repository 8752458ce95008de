import type { Place } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, Text, TextField, Touchable } from '../../../components';
import { formatPlace } from '../../../lib/format';
import { useCity } from '../../../queries/account';
import { saveEntranceNumber, useEntranceNumber } from '../../../stores/order-preferences-store';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../../theme';

const MAX_ENTRANCE_LENGTH = 10;

/** Shows and edits the entrance number that the device remembers for `pickup`. */
export function EntranceButton({ pickup }: { pickup: Place }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const city = useCity();
  const entranceNumber = useEntranceNumber(city.id, pickup);
  const [isEditing, setIsEditing] = useState(false);
  const [text, setText] = useState('');

  function openDialog() {
    setText(entranceNumber ?? '');
    setIsEditing(true);
  }

  function saveAndClose() {
    saveEntranceNumber(city.id, pickup, text.trim());
    setIsEditing(false);
  }

  return (
    <>
      <Touchable onPress={openDialog} style={styles.button}>
        <Text
          variant="label"
          color={entranceNumber ? 'accent' : 'text'}
          maxFontSizeMultiplier={1.3}
          style={[styles.label, entranceNumber !== undefined && styles.filledLabel]}
        >
          {entranceNumber
            ? t('common.entrance', { number: entranceNumber })
            : t('passenger.entrance.title')}
        </Text>
      </Touchable>
      <Dialog
        visible={isEditing}
        title={t('passenger.entrance.title')}
        message={formatPlace(t, pickup)}
        onDismiss={saveAndClose}
        actions={<Button label={t('common.done')} onPress={saveAndClose} />}
      >
        <TextField
          autoFocus
          label={t('passenger.entrance.label')}
          hint={t('passenger.entrance.hint')}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          maxLength={MAX_ENTRANCE_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveAndClose}
        />
      </Dialog>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radii.control },
  label: {
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
    fontSize: 13,
  },
  filledLabel: { borderColor: colors.accentContainer, backgroundColor: colors.accentContainer },
}));
