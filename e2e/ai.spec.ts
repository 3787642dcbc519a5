import {
  executeSql,
  expect,
  getButton,
  recordPostBodies,
  setBackendReachable,
  setDevState,
  signInWithDirection,
  test,
} from './support';
import {
  choosePracticeOption,
  insertPracticeItems,
  openAiPractice,
  openAiTab,
  openExplanation,
  openSampleText,
  sendMessage,
  waitForCompleteReplies,
} from './support/ai';
import { completePurchase } from './support/billing';

const TRANSLATION = '所以我只好將就住在麵包店樓上的房間。';
const EXPLANATION_END = '而不是自己的選擇。';

test.describe('Sentence Detail', () => {
  test.beforeEach(({ page }) => openSampleText(page));

  test('acceptance 9: the explanation streams in, and a token opens a dictionary card', async ({
    page,
  }) => {
    const snapshots = await page.evaluateHandle(() => {
      const texts: string[] = [];
      new MutationObserver(() => texts.push(document.body.textContent)).observe(document.body, {
        subtree: true,
        childList: true,
        characterData: true,
      });
      return texts;
    });
    await openExplanation(page);
    await expect(page.getByText(EXPLANATION_END)).toBeVisible();
    const partialTexts = (await snapshots.jsonValue()).filter(
      (text) => text.includes('所以') && !text.includes(EXPLANATION_END),
    );
    expect(new Set(partialTexts).size).toBeGreaterThan(2);

    await getButton(page, 'bakery').tap();
    await expect(
      page.getByRole('dialog').getByRole('button', { name: 'Save to bank' }),
    ).toBeVisible();
  });

  test('reopens a stored explanation and its follow-up with no request', async ({ page }) => {
    await openExplanation(page);
    await sendMessage(page, 'Can I use it with people?');
    await waitForCompleteReplies(page, 2);
    await getButton(page, 'Back').tap();
    const requests = recordPostBodies(page, '/ai/stream');
    await openExplanation(page);
    await expect(page.getByText(TRANSLATION)).toBeVisible();
    await expect(page.getByText('Can I use it with people?')).toBeVisible();
    expect(requests).toEqual([]);
  });

  test('finishes an explanation whose screen has closed', async ({ page }) => {
    await openExplanation(page);
    await getButton(page, 'Back').tap();
    await expect
      .poll(() => executeSql(page, 'SELECT status FROM ai_messages'))
      .toEqual([['complete']]);
  });

  test('keeps the partial text after a stream error, and retries', async ({ page }) => {
    await setDevState(page, { aiOutcome: 'midStreamError' });
    await openExplanation(page);
    await expect(page.getByRole('alert')).toContainText('The AI couldn’t finish its answer.');
    await expect(page.getByText(TRANSLATION)).toBeVisible();
    await setDevState(page, { aiOutcome: 'normal' });
    await getButton(page, 'Retry').tap();
    await expect(page.getByText(EXPLANATION_END)).toBeVisible();
  });

  test('shows the reset time at the limit, and explains after a purchase', async ({ page }) => {
    await setDevState(page, { aiOutcome: 'dailyLimit' });
    await openExplanation(page);
    await expect(page.getByText(/More arrive at 12:00\sAM/)).toBeVisible();
    await getButton(page, 'Get more with Plus').tap();
    await completePurchase(page);
    await expect(page.getByText(EXPLANATION_END)).toBeVisible();
  });

  test('offers an AI meaning for a word with no entry', async ({ page }) => {
    await openExplanation(page);
    await getButton(page, 'above').tap();
    await getButton(page, 'Ask AI for the meaning here').tap();
    await expect(page.getByText('AI meaning in this sentence')).toBeVisible();
  });

  test('keeps tokens tappable offline', async ({ page }) => {
    await setBackendReachable(page, false);
    await openExplanation(page);
    await expect(page.getByText('Needs connection')).toBeVisible();
    await getButton(page, 'bakery').tap();
    await expect(getButton(page, 'Save to bank')).toBeVisible();
  });
});

test('acceptance 10: offline, AI Practice needs a connection and the bank works', async ({
  page,
}) => {
  await signInWithDirection(page);
  await insertPracticeItems(page);
  await setBackendReachable(page, false);
  await openAiTab(page);
  await expect(page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
  await page.getByRole('tab', { name: 'Word Bank' }).tap();
  await expect(page.getByRole('button', { name: /^called off/ })).toBeVisible();
});

test.describe('AI Practice', () => {
  test.beforeEach(({ page }) => openAiPractice(page));

  test('acceptance 11: a message after 20 requests opens the paywall', async ({ page }) => {
    await setDevState(page, { aiOutcome: 'dailyLimit' });
    await sendMessage(page, 'My flight was called off.');
    await expect(page.getByText('That’s 20 AI requests today')).toBeVisible();
  });

  test('keeps the draft when the paywall is declined', async ({ page }) => {
    await setDevState(page, { aiOutcome: 'dailyLimit' });
    await sendMessage(page, 'My flight was called off.');
    await getButton(page, 'Close').tap();
    await expect(page.getByRole('textbox', { name: 'Reply in English' })).toHaveValue(
      'My flight was called off.',
    );
  });

  test('sends the blocked message after a purchase', async ({ page }) => {
    await setDevState(page, { aiOutcome: 'dailyLimit' });
    await sendMessage(page, 'My flight was called off.');
    await completePurchase(page);
    await waitForCompleteReplies(page, 1);
    expect(await executeSql(page, "SELECT text FROM ai_messages WHERE role = 'user'")).toEqual([
      ['My flight was called off.'],
    ]);
  });

  test('keeps the draft and queues nothing offline', async ({ page }) => {
    await getButton(page, 'Start talking').tap();
    await waitForCompleteReplies(page, 1);
    await setBackendReachable(page, false);
    await sendMessage(page, 'It turned out well.');
    await expect(page.getByText('Needs connection')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Reply in English' })).toHaveValue(
      'It turned out well.',
    );
    expect(await executeSql(page, 'SELECT count(*) FROM ai_messages')).toEqual([[1]]);
  });

  test('counts no request for opening the modes', async ({ page }) => {
    const requests = recordPostBodies(page, '/ai/stream');
    await page.getByRole('radio', { name: 'Rewrite' }).tap();
    await getButton(page, 'Start rewriting').waitFor();
    await expect(page.getByText('20 of 20 requests left today')).toBeVisible();
    expect(requests).toEqual([]);
  });

  test('ticks off the items that a message uses', async ({ page }) => {
    await sendMessage(page, 'My flight was called off, but it turned out well.');
    await expect(page.getByText('2 of 6 used')).toBeVisible();
  });

  test('stops a reply that does not come', async ({ page }) => {
    await setDevState(page, { aiOutcome: 'hang' });
    await getButton(page, 'Start talking').tap();
    await getButton(page, 'Stop').tap();
    await expect(page.getByText('You stopped this answer.')).toBeVisible();
  });

  test('offers Retry for a reply that a restart cut off', async ({ page }) => {
    await setDevState(page, { aiOutcome: 'hang' });
    const requestPromise = page.waitForRequest('**/ai/stream');
    await sendMessage(page, 'My flight was called off.');
    await requestPromise;
    await page.reload();
    await setDevState(page, { aiOutcome: 'normal' });
    await openAiTab(page);
    await expect(page.getByText('My flight was called off.')).toBeVisible();
    await getButton(page, 'Retry').tap();
    await waitForCompleteReplies(page, 1);
  });

  test('follows the end of a long thread', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    for (let replyCount = 1; replyCount <= 3; replyCount += 1) {
      await sendMessage(
        page,
        'My flight was called off, so I had to make do with the night train.',
      );
      await waitForCompleteReplies(page, replyCount);
    }
    await expect(page.getByText('17 of 20 requests left today')).toBeInViewport();
  });

  test('starts a new session', async ({ page }) => {
    await sendMessage(page, 'My flight was called off.');
    await page.getByText('1 of 6 used').waitFor();
    await choosePracticeOption(page, /^New session/);
    await expect(getButton(page, 'Start talking')).toBeVisible();
  });

  test('practises the chosen words', async ({ page }) => {
    await choosePracticeOption(page, /^Choose words/);
    await getButton(page, 'Clear').tap();
    await page.getByRole('textbox', { name: 'Search your word bank' }).fill('hurry');
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await page.getByRole('checkbox').tap();
    await getButton(page, 'Practise these').tap();
    const requests = recordPostBodies<{ context: { items: unknown[] } }>(page, '/ai/stream');
    await getButton(page, 'Start talking').tap();
    await expect
      .poll(() => requests[0]?.context.items)
      .toEqual([
        { surface: 'in a hurry', sentence: 'Nobody there was in a hurry.', meaning: '匆忙' },
      ]);
  });

  test('keeps the answer style on the account', async ({ page }) => {
    await choosePracticeOption(page, /^Answer style/);
    const responsePromise = page.waitForResponse(
      (response) => response.request().method() === 'PATCH',
    );
    await page.getByRole('radio', { name: 'Fast, Short and to the point, —' }).tap();
    await responsePromise;
    await page.reload();
    await openAiTab(page);
    await page.getByRole('button', { name: 'Practice options' }).tap();
    await expect(page.getByRole('button', { name: 'Answer style Fast' })).toBeVisible();
  });
});
