import { fetch } from 'expo/fetch';

import { createDeviceAudio } from './audio';
import { createUnavailableBilling } from './billing';
import { createDeviceDatabaseFiles } from './databaseFiles';
import { createDeviceDateWheel } from './dateWheel';
import { createDeviceFilePicker } from './filePicker';
import { createDeviceFileStore } from './fileStore';
import { createDeviceNetwork } from './network';
import { createDevicePhotos } from './photos';
import { createDeviceReminders } from './reminders';
import { createDeviceSecureStore } from './secureStore';
import type { Services } from './services';
import { createDeviceShareSheet } from './shareSheet';
import { createDeviceSpeech } from './speech';

export function createDeviceServices(apiUrl: string | undefined): Services {
  if (!apiUrl) throw new Error('apiUrl is required: set EXPO_PUBLIC_API_URL when building the app');
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    fetch,
    getNow: Date.now,
    audio: createDeviceAudio(),
    billing: createUnavailableBilling(),
    databaseFiles: createDeviceDatabaseFiles(),
    dateWheel: createDeviceDateWheel(),
    filePicker: createDeviceFilePicker(),
    fileStore: createDeviceFileStore(),
    network: createDeviceNetwork(),
    photos: createDevicePhotos(),
    reminders: createDeviceReminders(),
    secureStore: createDeviceSecureStore(),
    shareSheet: createDeviceShareSheet(),
    speech: createDeviceSpeech(),
  };
}
