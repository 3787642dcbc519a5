import {
  advanceClock,
  DAY_MS,
  expect,
  getButton,
  longPressAndDrag,
  signIn,
  signInWithDirection,
  test,
} from './support';
import { getWord } from './support/saving';
import { openSetting } from './support/settings';

const SENTENCE = 'The ferry was called off because of the storm.';

test.describe('on a phone set to zh-TW', () => {
  test.use({ locale: 'zh-TW' });

  test('the whole study loop is in Traditional Chinese', async ({ page }) => {
    await test.step('sign in', async () => {
      await signIn(page, 'learner@example.com', {
        email: '電子郵件',
        send: '寄送驗證碼',
        code: '登入驗證碼',
      });
    });

    await test.step('create a direction', async () => {
      await getButton(page, '新增語言組合').tap();
      const baseGroup = page.getByRole('radiogroup', { name: '我熟悉的語言' });
      const targetGroup = page.getByRole('radiogroup', { name: '我想學的語言' });
      await expect(baseGroup.getByRole('radio', { name: '繁體中文' })).toBeChecked();
      await targetGroup.getByRole('radio', { name: 'English' }).tap();
      await getButton(page, '開始學英文').tap();
    });

    await test.step('paste a text', async () => {
      await getButton(page, '新增教材').first().tap();
      await page.getByRole('textbox', { name: '文字', exact: true }).fill(SENTENCE);
      await page.getByRole('textbox', { name: '標題' }).fill('小島麵包店');
      await getButton(page, '儲存並開啟').tap();
      await expect(page.getByRole('heading', { name: '小島麵包店' })).toBeVisible();
    });

    await test.step('save a phrase by touch', async () => {
      await longPressAndDrag(
        page,
        getWord(page, SENTENCE, 'called'),
        getWord(page, SENTENCE, 'off'),
      );
      const confirmation = page.getByRole('status').filter({ hasText: '片語 · 已連同這一句儲存' });
      await expect(confirmation).toContainText('called off');
    });

    await test.step('review it the next day', async () => {
      await advanceClock(page, DAY_MS);
      await page.getByRole('tab', { name: '複習，1 個待複習' }).tap();
      await getButton(page, '開始複習').tap();
      await getButton(page, '看答案').tap();
      await expect(page.getByText('called off', { exact: true })).toBeVisible();
      await getButton(page, '下一個').tap();
      await expect(page.getByText('複習了 1 個詞彙')).toBeVisible();
    });
  });
});

test('the app language chosen in Settings survives a reload', async ({ page }) => {
  await signInWithDirection(page);
  await openSetting(page, 'App language');
  await page.getByRole('radio', { name: '简体中文' }).tap();
  await expect(page.getByRole('heading', { name: '界面语言' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: '词库' })).toBeVisible();
});
