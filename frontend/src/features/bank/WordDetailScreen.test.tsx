import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { items } from '@/database/schema/items';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope, type TestScope } from '@/testing/testScope';

import { insertMaterial } from './testing/insertMaterial';
import { saveMarkedSpan } from './testing/spans';

async function renderWordDetail(scope: TestScope) {
  await renderSignedInApp(scope);
  fireEvent.press(await screen.findByLabelText('Word Bank'));
  await pressControl(/^called off/);
}

async function openWordDetail() {
  const scope = await createTestScope();
  await saveMarkedSpan(scope, 'It was [called off].', { meaning: '取消' });
  await renderWordDetail(scope);
  return scope;
}

async function requestDeletion() {
  await pressControl('Options');
  await pressControl('Delete from word bank');
  await screen.findByText('Delete “called off”?');
}

describe('Word Detail', () => {
  it('logs the visit once', async () => {
    await openWordDetail();
    expect(await screen.findAllByText('Read the details')).toHaveLength(1);
  });

  it('stores a note without its outer spaces', async () => {
    const { database } = await openWordDetail();
    await pressControl(/^My note/);
    fireEvent.changeText(await screen.findByLabelText('My note'), ' Like “cancel” ');
    await pressControl('Save');
    await screen.findByText('Like “cancel”');
    expect(await database.select().from(items)).toMatchObject([{ note: 'Like “cancel”' }]);
  });

  it('keeps the item when its deletion is cancelled', async () => {
    const { database } = await openWordDetail();
    await requestDeletion();
    await pressControl('Cancel');
    await waitFor(() => expect(screen.queryByText('Delete “called off”?')).toBeNull());
    expect(await database.$count(items)).toBe(1);
  });

  it('returns to an empty bank after its only item is deleted', async () => {
    await openWordDetail();
    await requestDeletion();
    await pressControl('Delete');
    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('opens the source of a context once on a double tap', async () => {
    const scope = await createTestScope();
    await insertMaterial(scope, 'It was called off.');
    await saveMarkedSpan(scope, 'It was [called off].', { segmentId: 'segment' });
    await renderWordDetail(scope);
    const sourceLink = await screen.findByRole('link', { name: /Island/ });
    fireEvent.press(sourceLink);
    fireEvent.press(sourceLink);
    await screen.findByRole('heading', { name: 'Island' });
    await pressControl('Back');
    expect(await screen.findByRole('heading', { name: 'called off' })).toBeOnTheScreen();
  });
});
