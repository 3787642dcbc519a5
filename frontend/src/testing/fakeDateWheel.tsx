import { BlockButton } from '@/components/BlockButton';
import type { DateWheel } from '@/services/dateWheel';

/** Shows only the confirm button, with the wheel turned to `pickedValue` or left where it starts. */
export function createFakeDateWheel(pickedValue?: Date): DateWheel {
  return {
    Picker({ initialValue, getConfirmLabel, onConfirm }) {
      const value = pickedValue ?? initialValue;
      return <BlockButton label={getConfirmLabel(value)} onPress={() => onConfirm(value)} />;
    },
  };
}
