import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakePhotos } from '@/testing/fakePhotos';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope } from '@/testing/testScope';

describe('a denied camera', () => {
  beforeEach(async () => {
    await renderSignedInApp(await createTestScope(), {
      services: { photos: createFakePhotos({ status: 'cameraDenied' }) },
    });
    await screen.findByText('Add your first material');
    fireEvent.press(screen.getAllByRole('button', { name: 'Add material' })[0]);
    await pressControl('Image', 'radio');
    await pressControl('Take photo');
  });

  it('is explained', async () => {
    expect(await screen.findByText(/Phrasefinch can’t use the camera/)).toBeOnTheScreen();
  });

  it('links to the phone’s settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await pressControl('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
