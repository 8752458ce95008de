import { useTranslation } from 'react-i18next';

import { useOpenDrawer } from '../navigation/use-open-drawer';
import { IconButton } from './icon-button';

export function MenuButton({ variant }: { variant?: 'map' }) {
  const { t } = useTranslation();
  const openDrawer = useOpenDrawer();
  return <IconButton variant={variant} icon="menu" label={t('common.menu')} onPress={openDrawer} />;
}
