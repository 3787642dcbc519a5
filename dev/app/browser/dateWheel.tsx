import dayjs, { type Dayjs } from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateWheel } from '@/services/dateWheel';
import { type DateWheelProps, WheelSheet } from '@/services/WheelSheet';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ROW_HEIGHT, SIDE_ROW_COUNT, WheelColumn } from './WheelColumn';

const PAST_YEAR_COUNT = 2;
const YEAR_COUNT = 13;

interface Column {
  label: string;
  unit: 'year' | 'month' | 'date' | 'hour' | 'minute';
  firstValue: number;
  valueCount: number;
  formatValue: (value: number) => string;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

const TIME_COLUMNS: Column[] = [
  { label: 'Hour', unit: 'hour', firstValue: 0, valueCount: 24, formatValue: formatTwoDigits },
  { label: 'Minute', unit: 'minute', firstValue: 0, valueCount: 60, formatValue: formatTwoDigits },
];

function createDateColumns(date: Dayjs, firstYear: number, locale: string): Column[] {
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'long' });
  const formatMonth = (month: number) => monthFormat.format(new Date(firstYear, month));
  return [
    { label: 'Month', unit: 'month', firstValue: 0, valueCount: 12, formatValue: formatMonth },
    {
      label: 'Day',
      unit: 'date',
      firstValue: 1,
      valueCount: date.daysInMonth(),
      formatValue: String,
    },
    {
      label: 'Year',
      unit: 'year',
      firstValue: firstYear,
      valueCount: YEAR_COUNT,
      formatValue: String,
    },
  ];
}

function BrowserPicker(props: DateWheelProps) {
  const { mode, initialValue, minimumDate } = props;
  const { i18n } = useTranslation();
  const styles = useStyles();
  const firstYear = (minimumDate ?? initialValue).getFullYear() - PAST_YEAR_COUNT;

  function clampDate(date: Dayjs): Date {
    return minimumDate && date.isBefore(minimumDate) ? new Date(minimumDate) : date.toDate();
  }

  function renderWheel(value: Date, setValue: (value: Date) => void) {
    const date = dayjs(value);
    const columns =
      mode === 'time' ? TIME_COLUMNS : createDateColumns(date, firstYear, i18n.language);
    return (
      <View style={styles.wheel}>
        <View style={styles.selection} />
        {columns.map(({ label, unit, firstValue, valueCount, formatValue }) => (
          <WheelColumn
            key={unit}
            label={label}
            options={Array.from({ length: valueCount }, (_, index) =>
              formatValue(firstValue + index),
            )}
            selectedIndex={date.get(unit) - firstValue}
            onSelect={(index) => setValue(clampDate(date.set(unit, firstValue + index)))}
          />
        ))}
      </View>
    );
  }

  return <WheelSheet {...props}>{renderWheel}</WheelSheet>;
}

/** Imitates the iOS wheel, since the picker library has no web implementation. */
export function createBrowserDateWheel(): DateWheel {
  return { Picker: BrowserPicker };
}

const useStyles = createThemedStyles((colors) => ({
  wheel: { flexDirection: 'row' },
  selection: {
    position: 'absolute',
    top: SIDE_ROW_COUNT * ROW_HEIGHT,
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
}));
