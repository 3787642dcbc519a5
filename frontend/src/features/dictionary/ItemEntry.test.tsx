import { fireEvent, screen } from '@testing-library/react-native';

import { saveMarkedSpan } from '@/features/bank/testing/spans';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope, type TestScope } from '@/testing/testScope';

import { createDictionaryRepository } from './dictionaryRepository';
import { createTestEntry } from './testing/entries';

let scope: TestScope;

beforeEach(async () => {
  scope = await createTestScope();
  await saveMarkedSpan(scope, 'We had to [make do].', { meaning: 'to manage' });
});

async function openEntryTab(): Promise<void> {
  await renderSignedInApp(scope);
  fireEvent.press(await screen.findByLabelText('Word Bank'));
  await pressControl(/make do/);
  await pressControl('Entry', 'tab');
}

it('says that an uncached entry needs a connection', async () => {
  await openEntryTab();
  expect(await screen.findByText(/^This entry isn’t on your phone yet/)).toBeOnTheScreen();
});

it('makes a tapped sense of a cached entry the meaning', async () => {
  const entry = createTestEntry('make do', ['to manage', 'to improvise']);
  await createDictionaryRepository(scope).cacheEntries('make do', [entry]);
  await openEntryTab();
  await pressControl('to improvise', 'radio');
  expect(
    await screen.findByRole('radio', { name: 'to improvise', checked: true }),
  ).toBeOnTheScreen();
});
