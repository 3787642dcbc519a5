import { useTranslation } from 'react-i18next';

import { RadioTile } from '@/components/RadioTile';
import type { Offer } from '@/services/billing';

const MONTHS_PER_YEAR = 12;

interface OfferTileProps {
  offer: Offer;
  isSelected: boolean;
  onSelect: () => void;
}

export function OfferTile({ offer, isSelected, onSelect }: OfferTileProps) {
  const { t, i18n } = useTranslation();
  const priceFormat = new Intl.NumberFormat(i18n.language, {
    style: 'currency',
    currency: offer.currency,
  });
  const subtitle =
    offer.period === 'year'
      ? t('billing.monthlyPrice', { price: priceFormat.format(offer.price / MONTHS_PER_YEAR) })
      : t('billing.cancelAnyTime');
  return (
    <RadioTile
      title={t(`billing.periods.${offer.period}`)}
      subtitle={subtitle}
      value={priceFormat.format(offer.price)}
      isSelected={isSelected}
      onPress={onSelect}
    />
  );
}
