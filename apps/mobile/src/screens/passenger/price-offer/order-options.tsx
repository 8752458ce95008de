import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../../../components';
import { useFormatters } from '../../../lib/format';
import { useOrderDraftStore } from '../../../stores/order-draft-store';
import { createThemedStyles, radii } from '../../../theme';
import { usePaymentChoice } from '../payment/use-payment-choice';
import { CommentDialog } from './comment-dialog';
import { PaymentMethodDialog } from './payment-method-dialog';

/** The payment method and the comment of the draft. */
export function OrderOptions() {
  const { t } = useTranslation();
  const { formatCard } = useFormatters();
  const styles = useStyles();
  const comment = useOrderDraftStore((draft) => draft.comment);
  const { cardsEnabled, selectedCard } = usePaymentChoice();
  const [openDialog, setOpenDialog] = useState<'payment' | 'comment'>();
  const closeDialog = () => setOpenDialog(undefined);
  const payment = selectedCard
    ? formatCard(selectedCard.brand, selectedCard.last4)
    : t('common.cash');
  const commentTitle = t('passenger.comment.title');

  return (
    <View style={styles.options}>
      <OptionTile
        icon={selectedCard ? 'card-outline' : 'cash-outline'}
        text={payment}
        accessibilityLabel={`${t('passenger.payment.method')}: ${payment}`}
        onPress={cardsEnabled ? () => setOpenDialog('payment') : undefined}
      />
      <OptionTile
        icon={comment ? 'chatbubble-ellipses' : 'chatbubble-outline'}
        text={comment || commentTitle}
        accessibilityLabel={comment ? `${commentTitle}: ${comment}` : commentTitle}
        onPress={() => setOpenDialog('comment')}
      />
      <PaymentMethodDialog visible={openDialog === 'payment'} onDismiss={closeDialog} />
      <CommentDialog visible={openDialog === 'comment'} onDismiss={closeDialog} />
    </View>
  );
}

interface OptionTileProps {
  icon: IconName;
  text: string;
  accessibilityLabel: string;
  /** Undefined when there is nothing to choose. */
  onPress: (() => void) | undefined;
}

function OptionTile({ icon, text, accessibilityLabel, onPress }: OptionTileProps) {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} />
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.tile}>{content}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1, fontSize: 15 },
}));
