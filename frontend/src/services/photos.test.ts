import * as ImagePicker from 'expo-image-picker';

import { createDevicePhotos } from './photos';

const mockResize = jest.fn();
const mockRender = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize, renderAsync: mockRender }) },
}));

beforeEach(() => jest.resetAllMocks());

function pickLibraryPhoto(width: number, height: number) {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///original.heic', width, height }],
  });
  mockRender.mockResolvedValue({
    width,
    height,
    saveAsync: async () => ({ uri: 'file:///compressed.jpg' }),
  });
  return createDevicePhotos().pickPhoto('library');
}

it('returns the compressed copy', async () => {
  expect(await pickLibraryPhoto(4032, 3024)).toEqual({
    status: 'picked',
    uri: 'file:///compressed.jpg',
  });
});

it('limits the longer side to 1600 pixels', async () => {
  await pickLibraryPhoto(3024, 4032);
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
});

it('does not enlarge a small photo', async () => {
  await pickLibraryPhoto(800, 600);
  expect(mockResize).not.toHaveBeenCalled();
});

it('reports a denied camera', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({
    granted: false,
    canAskAgain: false,
    expires: 'never',
    status: ImagePicker.PermissionStatus.DENIED,
  });
  expect(await createDevicePhotos().pickPhoto('camera')).toEqual({ status: 'cameraDenied' });
});
