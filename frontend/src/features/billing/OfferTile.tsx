import { useTranslation } from 'react-i18next';

import { RadioTile } from '@/components/RadioTile';
import { formatPrice } from '@/i18n/format';
import type { Offer } from '@/services/billing';

const MONTHS_PER_YEAR = 12;

interface OfferTileProps {
  offer: Offer;
  isSelected: boolean;
  onSelect: () => void;
}

export function OfferTile({ offer, isSelected, onSelect }: OfferTileProps) {
  const { t } = useTranslation();
  const subtitle =
    offer.period === 'year'
      ? t('billing.monthlyPrice', {
          price: formatPrice(offer.price / MONTHS_PER_YEAR, offer.currency),
        })
      : t('billing.cancelAnyTime');
  return (
    <RadioTile
      title={t(`billing.periods.${offer.period}`)}
      subtitle={subtitle}
      value={formatPrice(offer.price, offer.currency)}
      isSelected={isSelected}
      onPress={onSelect}
    />
  );
}
