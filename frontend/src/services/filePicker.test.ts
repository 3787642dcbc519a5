import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createDeviceFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const filePicker = createDeviceFilePicker();

beforeEach(() => jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null }));

describe('the device file picker', () => {
  it('returns null for a cancelled pick', async () => {
    expect(await filePicker.pickFile('video')).toBeNull();
  });

  it('allows every type for subtitles, and lets only iOS copy the file', async () => {
    await filePicker.pickFile('any');
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: ['*/*'],
      copyToCacheDirectory: Platform.OS === 'ios',
    });
  });

  it('returns a file whose provider tells neither size nor type', async () => {
    const asset = { uri: 'content://documents/7', name: 'film.srt', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await filePicker.pickFile('any')).toEqual({
      uri: 'content://documents/7',
      name: 'film.srt',
      sizeBytes: null,
      mimeType: null,
    });
  });
});
