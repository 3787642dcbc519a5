import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

import type { Checkout } from './useCheckout';

interface CheckoutNoticeProps {
  checkout: Checkout;
  hasUnverifiedPurchase: boolean;
}

/** Says how the last purchase or restore ended, if not with a subscription. */
export function CheckoutNotice({
  checkout: { errorMessage, outcome },
  hasUnverifiedPurchase,
}: CheckoutNoticeProps) {
  const { t } = useTranslation();
  if (errorMessage !== undefined) return <Notice tone="danger" message={errorMessage} />;
  if (outcome === 'cancelled' || outcome === 'nothingToRestore')
    return <Notice tone="primary" icon="information-circle" message={t(`billing.${outcome}`)} />;
  return hasUnverifiedPurchase ? <Notice message={t('billing.unverifiedPurchase')} /> : null;
}
