import {
  cancelTransfer,
  runTransfer,
  type TransferControls,
  useTransferStore,
} from './transferStore';

const MATERIAL_ID = 'material';

function getTransfer() {
  return useTransferStore.getState()[MATERIAL_ID];
}

/** Reports a quarter done, and then fails once it is aborted. */
function stallUntilAborted({ signal, setProgress }: TransferControls): Promise<void> {
  setProgress(0.25);
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

afterEach(() => cancelTransfer(MATERIAL_ID));

describe('runTransfer', () => {
  it('publishes progress', () => {
    void runTransfer(MATERIAL_ID, 'upload', stallUntilAborted);
    expect(getTransfer()).toEqual({ kind: 'upload', status: 'running', progress: 0.25 });
  });

  it('ignores a second start while one is running', async () => {
    const secondTask = jest.fn();
    void runTransfer(MATERIAL_ID, 'upload', stallUntilAborted);
    await runTransfer(MATERIAL_ID, 'upload', secondTask);
    expect(secondTask).not.toHaveBeenCalled();
  });

  it('keeps a failure for the retry offer', async () => {
    const error = new Error('refused');
    await expect(runTransfer(MATERIAL_ID, 'upload', () => Promise.reject(error))).rejects.toBe(
      error,
    );
    expect(getTransfer()).toEqual({ kind: 'upload', status: 'failed', error });
  });

  it('does not let a cancelled transfer overwrite its successor', async () => {
    const cancelledRun = runTransfer(MATERIAL_ID, 'upload', stallUntilAborted);
    cancelTransfer(MATERIAL_ID);
    void runTransfer(MATERIAL_ID, 'download', stallUntilAborted);
    await cancelledRun;
    expect(getTransfer()).toMatchObject({ kind: 'download', status: 'running' });
  });
});
