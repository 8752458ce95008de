import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useOpenDrawer } from '../../navigation/use-open-drawer';

export function MenuButton() {
  const { t } = useTranslation();
  const openDrawer = useOpenDrawer();
  return <IconButton variant="map" icon="menu" label={t('common.menu')} onPress={openDrawer} />;
}
