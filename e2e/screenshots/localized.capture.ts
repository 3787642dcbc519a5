import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { captureSmallScreen } from './captureScreen';
import { DEMO_EMAIL } from '../../dev/server/demoAccount';
import type englishMessages from '../../frontend/src/i18n/locales/en.json';
import { getButton, signIn, test } from '../support';
import { getMaterialCard } from '../support/materials';
import { getBankRow, getSentence } from '../support/saving';

const LANGUAGES = ['de', 'zh-Hant', 'ja', 'ko', 'fr', 'es'];
const SENTENCE = 'The ferry was called off because of the storm.';

function readMessages(language: string): typeof englishMessages {
  const fileUrl = new URL(`../../frontend/src/i18n/locales/${language}.json`, import.meta.url);
  return JSON.parse(readFileSync(fileUrl, 'utf8'));
}

function signInLocalized(page: Page, language: string, email: string): Promise<void> {
  const { auth } = readMessages(language);
  return signIn(page, email, { email: auth.email, send: auth.sendCode, code: auth.code });
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).tap();
}

function openRow(page: Page, title: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).tap();
}

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: language });

    test('main screens of the demo account', async ({ page }) => {
      const { auth, bank, common, exams, materials, review, tabs } = readMessages(language);
      const captureLocalizedScreen = (name: string) =>
        captureSmallScreen(page, `${language}-${name}`);
      const tapButton = (name: string) => getButton(page, name).first().tap();

      await page.goto('/');
      await getButton(page, auth.sendCode).waitFor();
      await captureLocalizedScreen('sign-in');
      await signInLocalized(page, language, DEMO_EMAIL);
      await getMaterialCard(page, 'The Island Bakery').waitFor();
      await captureLocalizedScreen('materials');

      await tapButton(materials.add);
      await captureLocalizedScreen('add-material');
      await tapButton(common.close);

      await getMaterialCard(page, 'The Island Bakery').tap();
      await getSentence(page, SENTENCE).waitFor();
      await captureLocalizedScreen('player');
      await getSentence(page, SENTENCE).tap();
      await getButton(page, 'storm').waitFor();
      await captureLocalizedScreen('sentence');
      await tapButton('storm');
      await page.getByRole('dialog').waitFor();
      await captureLocalizedScreen('dictionary-card');
      await page.reload();

      await openTab(page, tabs.wordBank);
      await getBankRow(page, 'called off').waitFor();
      await captureLocalizedScreen('bank');
      await getBankRow(page, 'called off').tap();
      await captureLocalizedScreen('word-detail');
      await page.getByText(bank.entry, { exact: true }).tap();
      await captureLocalizedScreen('word-entry');
      await tapButton(common.back);

      await openTab(page, tabs.ai);
      await captureLocalizedScreen('ai');

      await openTab(page, tabs.review);
      await captureLocalizedScreen('review');
      await openRow(page, review.pronunciationMap);
      await captureLocalizedScreen('pronunciation');
      await tapButton(common.back);
      await tapButton(review.start);
      await getButton(page, review.card.reveal).waitFor();
      await captureLocalizedScreen('review-session');
      await tapButton(common.close);

      await tapButton(common.settings);
      await captureLocalizedScreen('settings');
      await tapButton(common.back);

      await openTab(page, tabs.exams);
      await captureLocalizedScreen('exams');
      await tapButton(exams.kinds.practice);
      await tapButton(exams.start.practice);
      await page.getByRole('radiogroup', { name: exams.question.answers }).waitFor();
      await captureLocalizedScreen('exam-question');
    });

    // The demo account has Plus, so it is never shown the offers.
    test('paywall of a free account', async ({ page }) => {
      const { common, directions, languages, settings } = readMessages(language);
      await signInLocalized(page, language, 'learner@example.com');
      await getButton(page, directions.new).tap();
      const targetGroup = page.getByRole('radiogroup', { name: directions.targetTitle });
      await targetGroup.getByRole('radio', { name: 'English' }).tap();
      await getButton(page, directions.start.replace('{{language}}', languages.en)).tap();
      await getButton(page, common.settings).tap();
      await openRow(page, settings.subscription);
      await page.getByRole('radio').first().waitFor();
      await captureSmallScreen(page, `${language}-paywall`);
    });
  });
}
