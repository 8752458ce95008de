import type { PaymentCard } from '@porukam/api';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  Divider,
  EmptyState,
  ListRow,
  Notice,
  QueryPlaceholder,
  Screen,
} from '../../components';
import { useFormatters } from '../../lib/format';
import { useServiceConfig } from '../../queries/account';
import { useCards } from '../../queries/payments';
import { useIsOnline } from '../../stores/connection-store';
import { CardDialog } from './card-dialog';
import { CardDrawing } from './card-drawing';

export function PaymentMethodsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isCashOnly = useServiceConfig().data?.cardsEnabled === false;
  const cards = useCards();
  const screenProps = { title: t('account.cards.title'), onBack: navigation.goBack };

  if (isCashOnly) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="cash-outline"
          title={t('account.cards.cashOnlyTitle')}
          message={t('account.cards.cashOnlyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      footer={
        <View style={styles.footer}>
          <Notice icon="lock-closed" message={t('account.cards.secure')} />
          <Button
            icon="add"
            label={t('account.cards.link')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('CardForm')}
          />
        </View>
      }
    >
      {cards.data ? <CardList cards={cards.data} /> : <QueryPlaceholder query={cards} />}
    </Screen>
  );
}

function CardList({ cards }: { cards: PaymentCard[] }) {
  const { t } = useTranslation();
  const { formatCard } = useFormatters();
  const [selectedCard, setSelectedCard] = useState<PaymentCard>();
  const defaultCard = cards.find((card) => card.isDefault);

  if (cards.length === 0) {
    return (
      <EmptyState
        icon="card-outline"
        title={t('account.cards.emptyTitle')}
        message={t('account.cards.emptyMessage')}
      />
    );
  }
  return (
    <>
      {defaultCard && <CardDrawing card={defaultCard} />}
      <View>
        {cards.map((card) => (
          <Fragment key={card.id}>
            <ListRow
              hasChevron
              icon="card-outline"
              iconTone="accent"
              title={formatCard(card.brand, card.last4)}
              right={card.isDefault && <Badge tone="success" label={t('account.cards.default')} />}
              onPress={() => setSelectedCard(card)}
            />
            <Divider />
          </Fragment>
        ))}
        <ListRow
          icon="cash-outline"
          iconTone="success"
          title={t('common.cash')}
          subtitle={t('account.cards.cashHint')}
        />
      </View>
      {selectedCard && (
        <CardDialog card={selectedCard} onClose={() => setSelectedCard(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10 },
});
