import { act, screen, waitFor } from '@testing-library/react-native';

import { clearSession } from '@/features/auth/sessionStore';
import { addItem, listEvents, logEvent } from '@/features/review/testing/reviewFixtures';
import type { FileStore } from '@/services/fileStore';
import { createFakeFileStore } from '@/testing/fakeFileStore';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { importTestVideo } from '@/testing/testMedia';
import { createTestScope } from '@/testing/testScope';

async function openCleanupWithLocalVideo(overrides: Partial<FileStore> = {}) {
  const scope = await createTestScope();
  const fileStore = { ...createFakeFileStore(), ...overrides };
  await importTestVideo(scope, fileStore, { title: 'Bakery', content: new Uint8Array(2_000_000) });
  const { secureStore } = await renderSignedInApp(scope, { services: { fileStore } });
  await pressControl('Settings');
  await pressControl(/Storage cleanup/);
  await screen.findByText(/2.MB · only on this phone/);
  return { scope, fileStore, secureStore };
}

describe('Storage Cleanup', () => {
  it('leaves an only copy out of "Delete cached media"', async () => {
    await openCleanupWithLocalVideo();
    expect(screen.getByRole('button', { name: 'Delete cached media' })).toBeDisabled();
  });

  it('deletes an only copy after its own confirmation', async () => {
    const { fileStore } = await openCleanupWithLocalVideo();
    await pressControl('Delete the file of Bakery');
    await pressControl('Delete the only copy');
    await screen.findByText('No media on this phone');
    expect(fileStore.listPaths()).toEqual([]);
  });

  it('keeps items and their review history', async () => {
    const { scope } = await openCleanupWithLocalVideo();
    const itemId = await addItem(scope, 'The [ferry] was late.');
    await logEvent(scope, itemId, 'reveal');
    await pressControl('Delete the file of Bakery');
    await pressControl('Delete the only copy');
    await screen.findByText('No media on this phone');
    expect(await listEvents(scope, itemId)).toMatchObject([{ type: 'reveal' }]);
  });

  it('shows the size limit when an upload gets a 413', async () => {
    await openCleanupWithLocalVideo({ uploadFile: async () => ({ status: 413, body: '' }) });
    await pressControl('Upload');
    expect(await screen.findByText(/^Upload failed\. .* size limit of 500.MB/)).toBeOnTheScreen();
  });

  it('aborts an upload when the learner signs out', async () => {
    const signals: AbortSignal[] = [];
    const { secureStore } = await openCleanupWithLocalVideo({
      uploadFile: (_, { signal }) => new Promise(() => signals.push(signal)),
    });
    await pressControl('Upload');
    await waitFor(() => expect(signals).toHaveLength(1));
    await act(() => clearSession(secureStore));
    expect(signals[0]?.aborted).toBe(true);
  });
});
