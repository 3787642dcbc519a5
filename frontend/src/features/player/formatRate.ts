import { formatNumber } from '@/i18n/format';

/** Formats a playback rate as 1.0× or 0.75×. */
export function formatRate(rate: number): string {
  return `${formatNumber(rate, Number.isInteger(rate * 10) ? 1 : 2)}×`;
}
