import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';

export function MapBackButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton variant="map" icon="chevron-back" label={t('common.back')} onPress={onPress} />
  );
}
