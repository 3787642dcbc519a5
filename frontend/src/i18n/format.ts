import { BYTES_PER_MEGABYTE } from '@phrasefinch/contract/limits';
import dayjs from 'dayjs';
import i18next from 'i18next';

import { countCalendarDays } from './calendarDays';

const DATE_FORMATS = {
  dayAndMonth: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(time: number | Date, format: keyof typeof DATE_FORMATS): string {
  return new Intl.DateTimeFormat(i18next.language, DATE_FORMATS[format]).format(time);
}

/** Formats a past day as "Today", "Yesterday" or its date. */
export function formatPastDay(time: number, now: number): string {
  const dayCount = countCalendarDays(time, now);
  if (dayCount === 0) return i18next.t('common.today');
  if (dayCount === 1) return i18next.t('common.yesterday');
  return formatDate(time, dayjs(time).isSame(now, 'year') ? 'dayAndMonth' : 'medium');
}

export function formatNumber(value: number, fractionDigitCount = 0): string {
  return new Intl.NumberFormat(i18next.language, {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(value);
}

export function formatPrice(price: number, currency: string): string {
  return new Intl.NumberFormat(i18next.language, { style: 'currency', currency }).format(price);
}

export function formatSeconds(durationMs: number): string {
  return i18next.t('units.seconds', { value: formatNumber(durationMs / 1000, 1) });
}

export function formatBytes(sizeBytes: number): string {
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  if (megabytes >= 1000)
    return i18next.t('units.gigabytes', { value: formatNumber(megabytes / 1000, 1) });
  if (megabytes < 1)
    return i18next.t('units.kilobytes', { value: formatNumber(Math.ceil(sizeBytes / 1000)) });
  const hasFraction = megabytes < 10 && !Number.isInteger(megabytes);
  return i18next.t('units.megabytes', { value: formatNumber(megabytes, hasFraction ? 1 : 0) });
}

/** Formats a media position as m:ss, or as h:mm:ss from one hour. */
export function formatTimestamp(positionMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(positionMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
