export { expect } from '@playwright/test';

export * from './appState';
export * from './controls';
export * from './directions';
export { test } from './fixtures';
export { getLatestCode, makeAccountPaid, signIn, signInAsDemo } from './session';
export * from './touch';
