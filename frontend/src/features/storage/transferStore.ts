import { create } from 'zustand';

export type TransferKind = 'upload' | 'download';

export type Transfer =
  | { kind: TransferKind; status: 'running'; progress: number }
  | { kind: TransferKind; status: 'failed'; error: unknown };

export interface TransferControls {
  signal: AbortSignal;
  /** From 0 to 1. */
  setProgress: (progress: number) => void;
}

/** Running and failed transfers by material id. In memory only, because nothing is queued. */
export const useTransferStore = create<Record<string, Transfer | undefined>>(() => ({}));

const abortControllers = new Map<string, AbortController>();

/** Runs `task` unless the material has a running transfer. A failure is stored and rethrown. */
export async function runTransfer(
  materialId: string,
  kind: TransferKind,
  task: (controls: TransferControls) => Promise<void>,
): Promise<void> {
  if (abortControllers.has(materialId)) return;
  const controller = new AbortController();

  // A cancelled or finished task can still emit events.
  function publishTransfer(transfer: Transfer | undefined) {
    if (abortControllers.get(materialId) !== controller) return;
    if (transfer?.status !== 'running') abortControllers.delete(materialId);
    useTransferStore.setState({ [materialId]: transfer });
  }

  function setProgress(progress: number) {
    publishTransfer({ kind, status: 'running', progress: Math.min(progress, 1) });
  }

  abortControllers.set(materialId, controller);
  setProgress(0);
  try {
    await task({ signal: controller.signal, setProgress });
    publishTransfer(undefined);
  } catch (error) {
    publishTransfer({ kind, status: 'failed', error });
    if (!controller.signal.aborted) throw error;
  }
}

/** Aborts the material's transfer, or clears its failure. */
export function cancelTransfer(materialId: string): void {
  abortControllers.get(materialId)?.abort();
  abortControllers.delete(materialId);
  useTransferStore.setState({ [materialId]: undefined });
}
