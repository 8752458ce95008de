import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '../components';

type Props = { title: string; children: ReactNode; onConfirm: () => void; onDismiss: () => void };

/** Wraps a time control that has no dialog of its own. */
export function TimeDialog({ title, children, onConfirm, onDismiss }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={t('common.done')} onPress={onConfirm} />
          <Button label={t('common.cancel')} variant="text" size="medium" onPress={onDismiss} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
