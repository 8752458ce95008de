import type { Invitee, Referrals } from '@porukam/api';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  Divider,
  Icon,
  ListRow,
  QueryPlaceholder,
  Screen,
  showToast,
  Text,
  Touchable,
} from '../../components';
import { formatPrice, formatPriceChange, useFormatters } from '../../lib/format';
import { usePlatform } from '../../platform';
import { useCity } from '../../queries/account';
import { useReferrals } from '../../queries/referrals';
import { createThemedStyles, GUTTER, radii } from '../../theme';
import { GiftMark } from './gift-mark';

export function InviteFriendsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { shareText } = usePlatform();
  const query = useReferrals();
  const referrals = query.data;
  const screenProps = { title: t('account.invite.title'), onBack: navigation.goBack };

  if (!referrals) {
    return (
      <Screen {...screenProps}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  function shareInvitation({ code, link, downloadUrl, discountAmount }: Referrals) {
    const text = t('account.invite.shareText', {
      code,
      link,
      downloadUrl,
      discount: formatPrice(discountAmount),
    });
    shareText(text).catch(() => showToast(t('common.safety.shareFailed'), 'error'));
  }

  return (
    <Screen
      {...screenProps}
      scrollable={false}
      footer={
        <Button
          icon="share-social-outline"
          label={t('account.invite.share')}
          onPress={() => shareInvitation(referrals)}
        />
      }
    >
      <FlashList
        data={referrals.invitees}
        keyExtractor={(invitee) => invitee.id}
        renderItem={({ item }) => (
          <InviteeRow invitee={item} rewardAmount={referrals.rewardAmount} />
        )}
        ItemSeparatorComponent={Separator}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfferCard referrals={referrals} />
            <BalanceCard
              balance={referrals.bonusBalance}
              onPress={() => navigation.navigate('BonusHistory')}
            />
            <Text role="heading" variant="overline" color="textSecondary">
              {t('account.invite.invited', { total: referrals.inviteeCount })}
            </Text>
          </View>
        }
        ListEmptyComponent={
          <View style={styles.noFriends}>
            <Icon name="people-outline" size={24} color="textSecondary" />
            <Text color="textSecondary" style={[styles.fill, styles.smallText]}>
              {t('account.invite.noFriends')}
            </Text>
          </View>
        }
      />
    </Screen>
  );
}

function Separator() {
  return <Divider />;
}

function OfferCard({
  referrals: { code, discountAmount, rewardAmount },
}: {
  referrals: Referrals;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyText, playHaptic } = usePlatform();

  function copyCode() {
    copyText(code);
    playHaptic('success');
    showToast(t('account.invite.copied'), 'success');
  }

  return (
    <View style={styles.offer}>
      <GiftMark />
      <Text variant="headline" color="onBrand" style={styles.headline}>
        {t('account.invite.headline', {
          discount: formatPrice(discountAmount),
          reward: formatPrice(rewardAmount),
        })}
      </Text>
      <Text color="onBrandSecondary" style={styles.smallText}>
        {t('account.invite.explanation')}
      </Text>
      <Touchable
        aria-label={t('account.invite.copy', { code })}
        onPress={copyCode}
        style={styles.codeButton}
      >
        <Text variant="title" color="onBrand" style={styles.code}>
          {code}
        </Text>
        <Icon name="copy-outline" size={22} color="onBrand" />
      </Touchable>
    </View>
  );
}

function BalanceCard({ balance, onPress }: { balance: number; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={t('account.bonuses.title')}
      onPress={onPress}
      style={styles.balance}
    >
      <View>
        <Text variant="caption" color="textSecondary">
          {t('account.invite.balance')}
        </Text>
        <Text variant="title">{formatPrice(balance)}</Text>
      </View>
      <Text variant="caption" color="textSecondary" align="right" style={styles.fill}>
        {t('account.invite.balanceHint')}
      </Text>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

function InviteeRow({ invitee, rewardAmount }: { invitee: Invitee; rewardAmount: number }) {
  const { t } = useTranslation();
  const { formatDate, formatPersonName } = useFormatters();
  const { timeZone } = useCity();
  const { name, firstRideAt, joinedAt, rewardPaid, status } = invitee;

  return (
    <ListRow
      left={<Avatar name={name} />}
      title={formatPersonName(name)}
      subtitle={
        firstRideAt
          ? t('account.invite.firstRideOn', { date: formatDate(firstRideAt, timeZone) })
          : t('account.invite.joinedOn', { date: formatDate(joinedAt, timeZone) })
      }
      right={
        status === 'joined' ? (
          <Badge tone="warning" label={t('account.invite.noRides')} />
        ) : (
          rewardPaid && <Badge tone="success" label={formatPriceChange(rewardAmount)} />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { paddingHorizontal: GUTTER, paddingTop: 8 },
  header: { gap: 14 },
  fill: { flex: 1 },
  smallText: { fontSize: 15, lineHeight: 21 },
  offer: { gap: 10, padding: 20, borderRadius: radii.dialog, backgroundColor: colors.brand },
  headline: { fontSize: 28, lineHeight: 33 },
  codeButton: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 2,
    paddingHorizontal: 16,
    borderRadius: radii.control,
    backgroundColor: colors.brandContainer,
  },
  code: { flex: 1, letterSpacing: 4 },
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  noFriends: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
}));
