import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/root/registerApp';

import { createBrowserStandIns } from './app/browser/createBrowserStandIns';
import { preparePage } from './app/browser/preparePage';
import { createDevServices } from './app/createDevServices';
import { getDevUrls } from './app/devUrls';

const urls = getDevUrls();

if (Platform.OS === 'web') {
  preparePage(urls.controlUrl);
  registerApp(createDevServices(urls, createBrowserStandIns()));
} else {
  registerApp(createDevServices(urls));
}
