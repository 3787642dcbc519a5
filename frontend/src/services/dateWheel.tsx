import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useIsDarkMode } from '@/theme/useTheme';

import { reportError } from './crashReporting';
import { type DateWheelProps, WheelSheet } from './WheelSheet';

export interface DateWheel {
  /** Open for as long as it is rendered. The parent removes it after `onConfirm` or `onClose`. */
  Picker: ComponentType<DateWheelProps>;
}

function IosPicker(props: DateWheelProps) {
  const { i18n } = useTranslation();
  const isDarkMode = useIsDarkMode();
  return (
    <WheelSheet {...props}>
      {(value, setValue) => (
        <DateTimePicker
          display="spinner"
          mode={props.mode}
          value={value}
          minimumDate={props.minimumDate}
          locale={i18n.language}
          themeVariant={isDarkMode ? 'dark' : 'light'}
          onValueChange={(_event, date) => setValue(date)}
          style={styles.wheel}
        />
      )}
    </WheelSheet>
  );
}

/** The library's component would reset the dialog whenever its parent renders with new callbacks. */
function AndroidPicker({ mode, initialValue, minimumDate, onConfirm, onClose }: DateWheelProps) {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      display: 'spinner',
      mode,
      value: initialValue,
      minimumDate,
      positiveButton: { label: t('common.save') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onClose,
      onError: (error) => {
        reportError(error);
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(reportError);
    };
  }, [mode]);

  return null;
}

export function createDeviceDateWheel(): DateWheel {
  return { Picker: Platform.OS === 'android' ? AndroidPicker : IosPicker };
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
