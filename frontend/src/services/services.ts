import { createContext, use } from 'react';

import type { Fetch } from '@/api/apiClient';

import type { Audio } from './audio';
import type { Billing } from './billing';
import type { DatabaseFiles } from './databaseFiles';
import type { DateWheel } from './dateWheel';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { Network } from './network';
import type { Photos } from './photos';
import type { Reminders } from './reminders';
import type { SecureStore } from './secureStore';
import type { ShareSheet } from './shareSheet';
import type { Speech } from './speech';

/** Everything outside the app's JavaScript. The entry point hands it to `registerApp`. */
export interface Services {
  apiUrl: string;
  fetch: Fetch;
  /** Returns epoch milliseconds. */
  getNow: () => number;
  audio: Audio;
  billing: Billing;
  databaseFiles: DatabaseFiles;
  dateWheel: DateWheel;
  filePicker: FilePicker;
  fileStore: FileStore;
  network: Network;
  photos: Photos;
  reminders: Reminders;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  speech: Speech;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
