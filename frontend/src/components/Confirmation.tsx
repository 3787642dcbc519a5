import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { AppText } from './AppText';
import { BlockButton } from './BlockButton';
import { Sheet } from './Sheet';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

function settleRequest(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Asks in a sheet, and resolves to true only if the learner confirms. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  settleRequest(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...options, resolve } }),
  );
}

/** Shows the pending confirmation. Rendered once, beside the navigator. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const request = useConfirmationStore((state) => state.request);
  // A question must not outlive the account or direction that asked it.
  useEffect(() => () => settleRequest(false), []);
  if (!request) return null;
  return (
    <Sheet key={request.title} title={request.title} onClose={() => settleRequest(false)}>
      <AppText color="textSecondary">{request.message}</AppText>
      <BlockButton
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'primary'}
        onPress={() => settleRequest(true)}
      />
      <BlockButton
        label={request.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => settleRequest(false)}
      />
    </Sheet>
  );
}
