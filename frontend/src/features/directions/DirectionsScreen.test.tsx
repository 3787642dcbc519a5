import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { addTestDirection, createTestAccountScope, createTestScope } from '@/testing/testScope';

async function findLanguageOption(groupName: string, languageName: string) {
  return within(await screen.findByLabelText(groupName)).getByRole('radio', { name: languageName });
}

async function openPickerWithTwoDirections() {
  const scope = await addTestDirection(await createTestScope(), {
    baseLang: 'en',
    targetLang: 'ja',
  });
  await renderSignedInApp(scope, { tier: 'paid' });
  await pressControl(/^Switch direction/);
}

describe('Direction Editor', () => {
  it('opens Home in the first direction that is created', async () => {
    await renderSignedInApp(await createTestAccountScope());
    await pressControl('New direction');
    fireEvent.press(await findLanguageOption('I want to learn', '日本語'));
    await pressControl('Start learning Japanese');
    expect(
      await screen.findByLabelText('Switch direction, now English → 日本語'),
    ).toBeOnTheScreen();
  });

  it('does not offer the base language as the target', async () => {
    await renderSignedInApp(await createTestAccountScope());
    await pressControl('New direction');
    expect(await findLanguageOption('I want to learn', 'English')).toBeDisabled();
  });

  it('refuses a pair that already exists', async () => {
    await openPickerWithTwoDirections();
    await pressControl('New direction');
    fireEvent.press(await findLanguageOption('I want to learn', '日本語'));
    expect(screen.getByRole('button', { name: 'Start learning Japanese' })).toBeDisabled();
  });
});

describe('Direction Picker', () => {
  it('opens Home in the selected direction', async () => {
    await openPickerWithTwoDirections();
    await pressControl(/^繁體中文 → English/, 'radio');
    expect(
      await screen.findByLabelText('Switch direction, now 繁體中文 → English'),
    ).toBeOnTheScreen();
  });

  it('asks for a first direction after the only one is deleted', async () => {
    await renderSignedInApp(await createTestScope());
    await pressControl(/^Switch direction/);
    await pressControl('Options for 繁體中文 → English');
    await pressControl('Delete direction');
    await screen.findByText(/This deletes 0 materials and 0 saved items/);
    await pressControl('Delete direction');
    expect(await screen.findByText('What do you want to learn?')).toBeOnTheScreen();
  });
});
