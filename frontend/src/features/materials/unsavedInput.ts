import i18next from 'i18next';
import { createContext, use, useEffect } from 'react';

import type { ConfirmationOptions } from '@/components/Confirmation';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';

/** Tells Add Material whether its current form holds input, so that it asks before switching type. */
export const UnsavedInputContext = createContext<((hasInput: boolean) => void) | null>(null);

export function createDiscardConfirmation(): ConfirmationOptions {
  return {
    title: i18next.t('materials.discard.title'),
    message: i18next.t('materials.discard.message'),
    confirmLabel: i18next.t('materials.discard.confirm'),
    cancelLabel: i18next.t('materials.discard.cancel'),
    isDestructive: true,
  };
}

/**
 * Asks before the learner leaves or switches type while `hasInput` is true.
 * Returns a function to call before navigating away after a save.
 */
export function useUnsavedInput(hasInput: boolean): () => void {
  const setHasInput = use(UnsavedInputContext);
  useEffect(() => {
    setHasInput?.(hasInput);
    return () => setHasInput?.(false);
  }, [setHasInput, hasInput]);
  return useLeaveConfirmation(hasInput, createDiscardConfirmation());
}
