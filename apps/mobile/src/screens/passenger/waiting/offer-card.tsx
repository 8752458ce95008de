import type { Offer } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Card, DriverRow, Plate, Text } from '../../../components';
import { formatPrice, formatPriceChange, useFormatters } from '../../../lib/format';
import { createThemedStyles, radii } from '../../../theme';

export type OfferAction = 'accept' | 'decline';

interface OfferCardProps {
  offer: Offer;
  /** The passenger's current price. */
  offeredPrice: number;
  /** The request that is in progress for this offer. */
  pendingAction: OfferAction | undefined;
  disabled: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

/** A closed offer keeps its card's height, so that the cards below it do not move. */
export function OfferCard({
  offer,
  offeredPrice,
  pendingAction,
  disabled,
  onAccept,
  onDecline,
}: OfferCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatPersonName } = useFormatters();
  const styles = useStyles();
  const price = formatPrice(offer.price);
  const isClosed = offer.status === 'declined' || offer.status === 'withdrawn';

  const priceAndArrival = (
    <View>
      <Text
        variant="title"
        color={isClosed ? 'textSecondary' : 'text'}
        align="right"
        style={isClosed && styles.closedPrice}
      >
        {price}
      </Text>
      <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1.3}>
        {t('passenger.offers.eta', { duration: formatDuration(offer.etaMin * 60) })}
      </Text>
    </View>
  );
  return (
    <Card
      role="group"
      aria-label={t('passenger.offers.from', { name: formatPersonName(offer.driver.name) })}
    >
      <DriverRow driver={offer.driver} right={priceAndArrival} />
      <View style={styles.row}>
        <Plate plate={offer.driver.plate} />
        <View style={styles.badges}>
          {offer.isBest && <Badge tone="highlight" label={t('passenger.offers.best')} />}
          {!isClosed && <PriceBadge difference={offer.price - offeredPrice} />}
        </View>
      </View>
      {isClosed ? (
        <View style={styles.closedStatus}>
          <Text variant="label" color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
            {t(`passenger.offers.${offer.status === 'declined' ? 'declined' : 'withdrawn'}`)}
          </Text>
        </View>
      ) : (
        <View style={styles.row}>
          <Button
            size="medium"
            variant="outline"
            label={t('passenger.offers.decline')}
            loading={pendingAction === 'decline'}
            disabled={disabled}
            onPress={onDecline}
            style={styles.declineButton}
          />
          <Button
            size="medium"
            variant={offer.isBest ? 'primary' : 'tonal'}
            label={t('passenger.offers.accept', { price })}
            loading={pendingAction === 'accept'}
            disabled={disabled}
            onPress={onAccept}
            style={styles.acceptButton}
          />
        </View>
      )}
    </Card>
  );
}

function PriceBadge({ difference }: { difference: number }) {
  const { t } = useTranslation();
  return difference > 0 ? (
    <Badge tone="warning" label={formatPriceChange(difference)} />
  ) : (
    <Badge tone="success" label={t('passenger.price.yourPrice')} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
  closedPrice: { textDecorationLine: 'line-through' },
  closedStatus: {
    minHeight: 46,
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  declineButton: { minWidth: '40%', flexShrink: 1 },
  acceptButton: { flexGrow: 1, flexShrink: 1 },
}));
