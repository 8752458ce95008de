import type { Order } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { Divider } from './card';
import { Dialog } from './dialog';
import { ListRow } from './list-row';
import { useDialPhone, useShareTrip } from './use-trip-contacts';

const EMERGENCY_PHONE = '112';

interface SafetyDialogProps {
  order: Order;
  visible: boolean;
  onDismiss: () => void;
}

export function SafetyDialog({ order, visible, onDismiss }: SafetyDialogProps) {
  const { t } = useTranslation();
  const shareTrip = useShareTrip(order);
  const dialPhone = useDialPhone();

  return (
    <Dialog
      visible={visible}
      title={t('common.safety.title')}
      onDismiss={onDismiss}
      actions={<Button variant="neutral" label={t('common.close')} onPress={onDismiss} />}
    >
      <View>
        <ListRow
          hasChevron
          icon="share-outline"
          iconTone="accent"
          title={t('common.safety.share')}
          subtitle={t('common.safety.shareHint')}
          onPress={shareTrip}
        />
        <Divider />
        <ListRow
          hasChevron
          icon="call"
          iconTone="error"
          title={t('common.safety.emergency')}
          titleColor="error"
          subtitle={t('common.safety.emergencyHint')}
          onPress={() => dialPhone(EMERGENCY_PHONE)}
        />
      </View>
    </Dialog>
  );
}
