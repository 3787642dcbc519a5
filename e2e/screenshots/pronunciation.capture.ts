import { test } from '../support';
import { captureScreen } from './captureScreen';
import { openPronunciationMap, tapSound } from '../support/pronunciation';

const MAPS = [
  { name: 'japanese', targetName: '日本語', tabName: 'Hiragana', soundName: 'つ tsu' },
  { name: 'english', targetName: 'English', tabName: 'Consonants', soundName: 'θ three' },
  { name: 'mandarin', targetName: '繁體中文', tabName: 'Finals', soundName: 'ang ㄤ' },
  { name: 'korean', targetName: '한국어', tabName: 'Finals', soundName: 'ㄷ t' },
];

for (const { name, targetName, tabName, soundName } of MAPS) {
  test(`pronunciation map: ${name}`, async ({ page }) => {
    await openPronunciationMap(page, targetName);
    await page.getByRole('tab', { name: tabName }).tap();
    await tapSound(page, soundName);
    await captureScreen(page, `pronunciation-${name}`, { isMain: true });
  });
}

for (const [name, targetName] of Object.entries({
  spanish: 'Español',
  french: 'Français',
  german: 'Deutsch',
})) {
  test(`pronunciation map: ${name}`, async ({ page }) => {
    await openPronunciationMap(page, targetName);
    await page.getByRole('radio').nth(1).tap();
    await captureScreen(page, `pronunciation-${name}`, { isMain: true });
  });
}
