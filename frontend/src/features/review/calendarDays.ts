export { DAY_MS, getDayStart } from '@/i18n/calendarDays';
