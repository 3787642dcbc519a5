import { TIER_LIMITS } from '@phrasefinch/contract/limits';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/features/auth/accountContext';
import { formatPrice } from '@/i18n/format';
import { type PaywallReason, type ScreenProps, useAppNavigation } from '@/navigation/routes';

import { CheckoutNotice } from './CheckoutNotice';
import { OfferTile } from './OfferTile';
import { PaywallHero } from './PaywallHero';
import { PlanComparison } from './PlanComparison';
import { type Checkout, useCheckout, useStoreOffers } from './useCheckout';
import { settleUpgradeRequest } from './useUpgradeRequest';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { account, checkConnection } = useAccount();
  const isOnline = useIsOnline();
  const checkout = useCheckout();
  const reason = route.params;
  useEffect(() => settleUpgradeRequest, []);

  if (checkout.outcome === 'subscribed') {
    return (
      <Screen
        footer={<BlockButton label={t('common.continue')} onPress={() => navigation.goBack()} />}
      >
        <StateView
          icon="diamond"
          tone="success"
          title={t('billing.successTitle')}
          message={t('billing.successMessage', { limit: TIER_LIMITS.paid.dailyAiRequestCount })}
        />
      </Screen>
    );
  }
  if (account.tier === 'paid') {
    return (
      <PaywallLayout
        reason={reason}
        footer={<BlockButton label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <Notice tone="success" icon="checkmark-circle" message={t('billing.alreadySubscribed')} />
      </PaywallLayout>
    );
  }
  // A failure after the payment stays visible, so that the learner does not pay again.
  if (!isOnline && checkout.errorMessage === undefined) {
    return (
      <PaywallLayout
        reason={reason}
        footer={<BlockButton label={t('common.tryAgain')} onPress={() => void checkConnection()} />}
      >
        <Notice icon="cloud-offline" message={t('errors.offline')} />
      </PaywallLayout>
    );
  }
  return <OfferSelection reason={reason} checkout={checkout} />;
}

interface PaywallLayoutProps {
  reason: PaywallReason | undefined;
  footer: ReactNode;
  children: ReactNode;
}

function PaywallLayout({ reason, footer, children }: PaywallLayoutProps) {
  return (
    <ScrollScreen header={<ScreenHeader leading="close" />} footer={footer}>
      <PaywallHero reason={reason} />
      <PlanComparison />
      {children}
    </ScrollScreen>
  );
}

function OfferSelection({
  reason,
  checkout,
}: {
  reason: PaywallReason | undefined;
  checkout: Checkout;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storeQuery = useStoreOffers();
  const [selectedOfferId, setSelectedOfferId] = useState<string>();
  const offers = storeQuery.data?.offers ?? [];
  const selectedOffer = offers.find((offer) => offer.id === selectedOfferId) ?? offers[0];
  const { startCheckout, pendingAction } = checkout;

  const footer = (
    <>
      <CheckoutNotice
        checkout={checkout}
        hasUnverifiedPurchase={storeQuery.data?.storeTier === 'paid'}
      />
      {selectedOffer && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t(`billing.renewal.${selectedOffer.period}`, {
            price: formatPrice(selectedOffer.price, selectedOffer.currency),
          })}
        </AppText>
      )}
      {selectedOffer === undefined ? (
        <BlockButton
          label={t('billing.stayFree')}
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      ) : (
        <BlockButton
          label={t('billing.subscribe')}
          isLoading={pendingAction === 'purchase'}
          isDisabled={pendingAction === 'restore'}
          onPress={() => startCheckout({ action: 'purchase', offerId: selectedOffer.id })}
        />
      )}
      <TextButton
        label={t(pendingAction === 'restore' ? 'billing.restoring' : 'billing.restore')}
        isDisabled={pendingAction !== undefined}
        onPress={() => startCheckout({ action: 'restore' })}
      />
    </>
  );

  return (
    <PaywallLayout reason={reason} footer={footer}>
      <QueryView query={storeQuery} isCompact>
        {() =>
          offers.length === 0 ? (
            <Notice icon="time" message={t('billing.noOffers')} />
          ) : (
            <>
              {offers.map((offer) => (
                <OfferTile
                  key={offer.id}
                  offer={offer}
                  isSelected={offer === selectedOffer}
                  onSelect={() => setSelectedOfferId(offer.id)}
                />
              ))}
              <AppText variant="secondary" color="textSecondary" isCentered>
                {t('billing.downgradeNote')}
              </AppText>
            </>
          )
        }
      </QueryView>
    </PaywallLayout>
  );
}
