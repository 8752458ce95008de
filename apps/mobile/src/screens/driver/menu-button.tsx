import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useOpenDrawer } from '../../navigation/use-open-drawer';

export function MenuButton({ variant }: { variant?: 'map' }) {
  const { t } = useTranslation();
  const openDrawer = useOpenDrawer();
  return <IconButton variant={variant} icon="menu" label={t('common.menu')} onPress={openDrawer} />;
}
