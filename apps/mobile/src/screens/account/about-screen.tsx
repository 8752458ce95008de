import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  BrandMark,
  Card,
  Divider,
  ListRow,
  Screen,
  showToast,
  Text,
} from '../../components';
import { APP_VERSION } from '../../lib/app-version';
import { useFormatters } from '../../lib/format';
import { usePlatform } from '../../platform';
import { useCities, useServiceConfig, useUser } from '../../queries/account';
import { useContactSupport } from './use-contact-support';

const MAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCityName } = useFormatters();
  const { links } = usePlatform();
  const { cityId } = useUser();
  const openCities = useCities().data?.filter((city) => city.isOpen) ?? [];
  const supportEmail = useServiceConfig().data?.supportEmail;
  const contactSupport = useContactSupport();

  function openMapCopyright() {
    links
      .openUrl(MAP_COPYRIGHT_URL)
      .catch(() => showToast(t('account.about.linkFailed', { url: MAP_COPYRIGHT_URL }), 'warning'));
  }

  return (
    <Screen title={t('account.about.title')} onBack={navigation.goBack}>
      <View style={styles.product}>
        <BrandMark size={72} />
        <Text variant="title" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('account.about.version', { version: APP_VERSION })}
        </Text>
      </View>
      <Text color="textSecondary" align="center">
        {t('account.about.description')}
      </Text>
      <Card style={styles.links}>
        <ListRow
          hasChevron
          icon="mail-outline"
          iconTone="accent"
          title={t('account.support.contact')}
          subtitle={supportEmail}
          onPress={() => contactSupport()}
        />
        <Divider />
        <ListRow
          hasChevron
          icon="map-outline"
          iconTone="accent"
          title={t('account.about.mapData')}
          subtitle={t('account.about.mapCredit')}
          onPress={openMapCopyright}
        />
      </Card>
      <Text role="heading" variant="overline" color="textSecondary">
        {t('account.about.cities')}
      </Text>
      <View style={styles.cities}>
        {openCities.map((city) => (
          <Badge
            key={city.id}
            label={formatCityName(city)}
            tone={city.id === cityId ? 'accent' : 'neutral'}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  product: { alignItems: 'center', paddingTop: 12 },
  name: { marginTop: 12 },
  links: { gap: 0, paddingVertical: 2 },
  cities: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
