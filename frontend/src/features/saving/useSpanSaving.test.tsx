import { fireEvent, screen } from '@testing-library/react-native';

import { items } from '@/database/schema/items';
import { createMaterialRepository } from '@/features/materials/materialRepository';
import { createTextSegments } from '@/features/materials/materialRules';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope } from '@/testing/testScope';

const SENTENCE = 'Please turn the lights off.';

async function selectPatternByScreenReader() {
  const scope = await createTestScope();
  await createMaterialRepository(scope).createMaterial({
    type: 'text',
    title: 'Lights',
    segments: createTextSegments(SENTENCE, 'en'),
  });
  await renderSignedInApp(scope);
  await pressControl(/^Lights/);
  fireEvent(await screen.findByRole('button', { name: SENTENCE }), 'accessibilityAction', {
    nativeEvent: { actionName: 'saveWords' },
  });
  await pressControl('turn', 'checkbox');
  await pressControl('off', 'checkbox');
  return scope;
}

describe('the "Save words" action', () => {
  it('previews the selection with its gap', async () => {
    await selectPatternByScreenReader();
    expect(screen.getByText('turn … off')).toBeOnTheScreen();
  });

  it('confirms a new item after a double tap on Save', async () => {
    const { database } = await selectPatternByScreenReader();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    expect(await screen.findByText('Phrase · saved with this sentence')).toBeOnTheScreen();
    expect(await database.select().from(items)).toMatchObject([{ surface: 'turn … off' }]);
  });
});
