import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { type ConfirmationOptions, requestConfirmation } from './Confirmation';

/**
 * Asks before the screen closes while `isRequired` is true.
 * Returns a function to call before navigating away on purpose, as after a save.
 */
export function useLeaveConfirmation(
  isRequired: boolean,
  options: ConfirmationOptions,
): () => void {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isRequired, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void requestConfirmation(options).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
