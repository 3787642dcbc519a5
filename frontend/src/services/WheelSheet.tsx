import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { BlockButton } from '@/components/BlockButton';
import { Sheet } from '@/components/Sheet';

export interface DateWheelProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  getConfirmLabel: (value: Date) => string;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

interface WheelSheetProps extends DateWheelProps {
  children: (value: Date, setValue: (value: Date) => void) => ReactNode;
}

/** Holds an inline wheel, and keeps its value until the learner confirms it. */
export function WheelSheet({
  title,
  initialValue,
  getConfirmLabel,
  onConfirm,
  onClose,
  children,
}: WheelSheetProps) {
  const [value, setValue] = useState(initialValue);
  // Otherwise the sheet's pan gesture takes over a downward turn of the wheel.
  const [wheelGesture] = useState(() => Gesture.Native().disallowInterruption(true));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<BlockButton label={getConfirmLabel(value)} onPress={() => onConfirm(value)} />}
    >
      <GestureDetector gesture={wheelGesture}>
        <View collapsable={false}>{children(value, setValue)}</View>
      </GestureDetector>
    </Sheet>
  );
}
