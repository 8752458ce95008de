import type { Offer } from '@porukam/api';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { SheetList, showErrorToast } from '../../../components';
import { useAcceptOffer, useDeclineOffer } from '../../../queries/offers';
import { useIsOnline } from '../../../stores/connection-store';
import { OfferCard, type OfferAction } from './offer-card';

export function OfferList({ offers, offeredPrice }: { offers: Offer[]; offeredPrice: number }) {
  const isOnline = useIsOnline();
  const acceptOffer = useAcceptOffer();
  const declineOffer = useDeclineOffer();

  function getPendingAction({ id }: Offer): OfferAction | undefined {
    if (acceptOffer.isPending && acceptOffer.variables === id) return 'accept';
    if (declineOffer.isPending && declineOffer.variables === id) return 'decline';
    return undefined;
  }

  function renderOffer({ item: offer }: { item: Offer }) {
    const pendingAction = getPendingAction(offer);
    return (
      <Animated.View entering={FadeInDown.duration(250)}>
        <OfferCard
          offer={offer}
          offeredPrice={offeredPrice}
          pendingAction={pendingAction}
          disabled={!isOnline || acceptOffer.isPending || pendingAction !== undefined}
          onAccept={() => acceptOffer.mutate(offer.id, { onError: showErrorToast })}
          onDecline={() => declineOffer.mutate(offer.id, { onError: showErrorToast })}
        />
      </Animated.View>
    );
  }

  return <SheetList data={offers} keyExtractor={(offer) => offer.id} renderItem={renderOffer} />;
}
