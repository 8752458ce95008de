import { formatPhone } from '@porukam/api/format';
import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Avatar,
  BrandMark,
  Divider,
  Icon,
  ListRow,
  Text,
  Touchable,
  useBottomPadding,
  type IconName,
} from '../../components';
import { formatPrice, useFormatters } from '../../lib/format';
import type { RootRoutes } from '../../navigation/routes';
import { useOrderStatusChange } from '../../navigation/use-order-status-change';
import { useCity, useServiceConfig, useUser } from '../../queries/account';
import { useReferrals } from '../../queries/referrals';
import { createThemedStyles, GUTTER, radii } from '../../theme';
import { GiftMark } from './gift-mark';
import { useContactSupport } from './use-contact-support';

export function DrawerMenu({ navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCityName } = useFormatters();
  const paddingTop = useSafeAreaInsets().top + 12;
  const paddingBottom = useBottomPadding();
  const isOpen = useDrawerStatus() === 'open';
  const user = useUser();
  const city = useCity();
  const areCardsEnabled = useServiceConfig().data?.cardsEnabled;
  const contactSupport = useContactSupport();

  useOrderStatusChange(() => isOpen && navigation.closeDrawer());

  function openRoute(route: keyof RootRoutes) {
    navigation.closeDrawer();
    navigation.navigate(route);
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
    >
      <ListRow
        hasChevron
        aria-label={`${t('account.profile.title')}: ${user.name}`}
        left={<Avatar name={user.name} size={56} />}
        title={<Text variant="subtitle">{user.name}</Text>}
        subtitle={formatPhone(user.phone)}
        onPress={() => openRoute('Profile')}
      />
      <InviteCard onPress={() => openRoute('InviteFriends')} />
      <View style={styles.items}>
        <MenuItem
          icon="time-outline"
          label={t('account.history.title')}
          onPress={() => openRoute('History')}
        />
        {user.role === 'driver' ? (
          <>
            <MenuItem
              icon="stats-chart-outline"
              label={t('account.drawer.statistics')}
              onPress={() => openRoute('DriverStatistics')}
            />
            <MenuItem
              icon="car-outline"
              label={t('account.drawer.car')}
              onPress={() => openRoute('DriverCar')}
            />
          </>
        ) : (
          <>
            {areCardsEnabled && (
              <MenuItem
                icon="card-outline"
                label={t('account.cards.title')}
                onPress={() => openRoute('PaymentMethods')}
              />
            )}
            <MenuItem
              icon="bookmark-outline"
              label={t('account.drawer.savedPlaces')}
              onPress={() => openRoute('SavedPlaces')}
            />
          </>
        )}
        <Divider style={styles.divider} />
        <MenuItem
          icon="mail-outline"
          label={t('account.support.contact')}
          onPress={() => contactSupport()}
        />
        <MenuItem
          icon="information-circle-outline"
          label={t('account.about.title')}
          onPress={() => openRoute('About')}
        />
      </View>
      <View style={styles.row}>
        <BrandMark size={32} />
        <View style={styles.fill}>
          <Text variant="label">{t('common.appName')}</Text>
          <Text variant="caption" color="textSecondary">
            {formatCityName(city)} · {t(`auth.roles.${user.role}`)}
          </Text>
        </View>
      </View>
    </ScrollView>
  );
}

function MenuItem({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <ListRow
      aria-label={label}
      left={<Icon name={icon} size={24} color="accent" />}
      title={label}
      onPress={onPress}
    />
  );
}

function InviteCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: referrals } = useReferrals();

  return (
    <Touchable onPress={onPress} style={[styles.row, styles.invite]}>
      <GiftMark />
      <View style={styles.fill}>
        <Text variant="bodyStrong" color="onBrand">
          {t('account.invite.title')}
        </Text>
        {referrals && (
          <Text variant="caption" color="onBrandSecondary">
            {referrals.bonusBalance > 0
              ? t('account.drawer.bonusBalance', { balance: formatPrice(referrals.bonusBalance) })
              : t('account.drawer.inviteHint', { reward: formatPrice(referrals.rewardAmount) })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  invite: {
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: dark ? colors.brandContainer : colors.brand,
  },
  items: { flexGrow: 1, gap: 4 },
  divider: { marginVertical: 6 },
}));
