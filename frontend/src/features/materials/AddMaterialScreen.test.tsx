import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeFilePicker } from '@/testing/fakeFilePicker';
import { createFakeFileStore } from '@/testing/fakeFileStore';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope } from '@/testing/testScope';

import { createMaterialRepository } from './materialRepository';

async function openAddMaterial(typeName: string) {
  const scope = await createTestScope();
  const fileStore = createFakeFileStore();
  const filePicker = createFakeFilePicker();
  await renderSignedInApp(scope, { services: { fileStore, filePicker } });
  const [headerButton] = await screen.findAllByRole('button', { name: 'Add material' });
  fireEvent.press(headerButton);
  await screen.findByRole('heading', { name: 'Add material' });
  await pressControl(typeName, 'radio');
  return { repository: createMaterialRepository(scope), fileStore, filePicker };
}

describe('Add Material', () => {
  it('saves a text once on a double tap, under its suggested title', async () => {
    const { repository } = await openAddMaterial('Text');
    fireEvent.changeText(screen.getByPlaceholderText(/^Paste/), 'The ferry was late. We waited.');
    const saveButton = screen.getByRole('button', { name: 'Save and open' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByRole('heading', { name: 'The ferry was late' });
    expect(await repository.listMaterials(null, 10)).toMatchObject([{ segmentCount: 2 }]);
  });

  it('names the limit of a text over 2,000,000 characters', async () => {
    await openAddMaterial('Text');
    fireEvent.changeText(screen.getByPlaceholderText(/^Paste/), 'a'.repeat(2_000_001));
    expect(screen.getByText(/over the limit of 2,000,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save and open' })).toBeDisabled();
  });

  it('names the limit of a video over 500 MB', async () => {
    const { fileStore, filePicker } = await openAddMaterial('Video');
    filePicker.queueFile({ ...fileStore.addExternalFile('film.mp4'), sizeBytes: 700_000_000 });
    await pressControl(/Choose a video file/);
    expect(await screen.findByText(/can be up to 500.MB/)).toBeOnTheScreen();
  });

  it('explains a full disk, and saves once there is space', async () => {
    const { repository, fileStore, filePicker } = await openAddMaterial('Audio');
    filePicker.queueFile(fileStore.addExternalFile('talk.mp3'));
    await pressControl(/Choose an audio file/);
    fileStore.setIsDiskFull(true);
    await pressControl('Save and open');
    await screen.findByText(/Your phone is out of space/);

    fileStore.setIsDiskFull(false);
    await pressControl('Save and open');
    await waitFor(async () => expect(await repository.countAccountMaterials()).toBe(1));
  });
});
