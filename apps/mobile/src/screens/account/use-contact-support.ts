import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { APP_VERSION } from '../../lib/app-version';
import { getErrorMessage } from '../../lib/error-messages';
import { usePlatform } from '../../platform';
import { useServiceConfig } from '../../queries/account';

/** Returns a function that opens the mail app addressed to support. */
export function useContactSupport() {
  const { t } = useTranslation();
  const { links, copyText } = usePlatform();
  const { data: config, error } = useServiceConfig();

  return (orderNumber?: number) => {
    if (!config) {
      showToast(error ? getErrorMessage(error) : t('common.loading'), 'warning');
      return;
    }
    const { supportEmail } = config;
    const subject =
      orderNumber === undefined
        ? t('account.support.subject', { version: APP_VERSION })
        : t('account.support.orderSubject', { orderNumber });
    links.openUrl(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`).catch(() => {
      copyText(supportEmail);
      showToast(t('account.support.noMailApp', { supportEmail }), 'warning');
    });
  };
}
