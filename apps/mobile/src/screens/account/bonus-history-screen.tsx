import type { BonusEntry, BonusReason } from '@porukam/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, Screen, Text, type IconName } from '../../components';
import { formatPriceChange, useFormatters } from '../../lib/format';
import { useCity } from '../../queries/account';
import { useBonusEntries } from '../../queries/referrals';
import { PagedList } from './paged-list';

const REASON_ICONS: Record<BonusReason, IconName> = {
  referral_reward: 'people-outline',
  first_ride_discount: 'gift-outline',
  spent: 'car-outline',
};

export function BonusHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useBonusEntries();

  return (
    <Screen title={t('account.bonuses.title')} onBack={navigation.goBack} scrollable={false}>
      <PagedList
        query={entries}
        renderItem={({ item }) => <BonusRow entry={item} />}
        emptyState={
          <EmptyState
            icon="gift-outline"
            title={t('account.bonuses.emptyTitle')}
            message={t('account.bonuses.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function BonusRow({ entry: { amount, reason, createdAt } }: { entry: BonusEntry }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { timeZone } = useCity();
  const isCredit = amount > 0;

  return (
    <ListRow
      icon={REASON_ICONS[reason]}
      iconTone={isCredit ? 'success' : 'neutral'}
      title={t(`account.bonuses.reasons.${reason}`)}
      subtitle={formatDateTime(createdAt, timeZone)}
      right={
        <Text variant="bodyStrong" color={isCredit ? 'success' : 'text'}>
          {formatPriceChange(amount)}
        </Text>
      }
    />
  );
}
