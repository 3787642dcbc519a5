import type { Tier } from '@phrasefinch/contract/limits';
import { screen } from '@testing-library/react-native';

import { createMaterialRepository } from '@/features/materials/materialRepository';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { addTestDirection, createTestScope, type TestScope } from '@/testing/testScope';

async function addMaterials(scope: TestScope, materialCount: number): Promise<void> {
  const { createMaterial } = createMaterialRepository(scope);
  for (let index = 0; index < materialCount; index += 1)
    await createMaterial({ type: 'text', title: `Text ${index}`, segments: [{ text: 'A line.' }] });
}

async function requestNewMaterial(scope: TestScope, tier: Tier): Promise<void> {
  await renderSignedInApp(scope, { tier });
  await pressControl('Add material');
}

describe('the material limit', () => {
  it('allows a 10th material on the free tier', async () => {
    const scope = await createTestScope();
    await addMaterials(scope, 9);
    await requestNewMaterial(scope, 'free');
    expect(await screen.findByRole('heading', { name: 'Add material' })).toBeOnTheScreen();
  });

  it('opens the paywall for an 11th material, counted across directions', async () => {
    const firstScope = await createTestScope();
    await addMaterials(firstScope, 9);
    const scope = await addTestDirection(firstScope, { baseLang: 'en', targetLang: 'ja' });
    await addMaterials(scope, 1);
    await requestNewMaterial(scope, 'free');
    expect(await screen.findByRole('heading', { name: 'That’s 10 materials' })).toBeOnTheScreen();
  });

  it('allows an 11th material on the paid tier', async () => {
    const scope = await createTestScope();
    await addMaterials(scope, 10);
    await requestNewMaterial(scope, 'paid');
    expect(await screen.findByRole('heading', { name: 'Add material' })).toBeOnTheScreen();
  });
});

it('opens the paywall for a second direction on the free tier', async () => {
  await renderSignedInApp(await createTestScope());
  await pressControl(/^Switch direction/);
  await pressControl('New direction');
  expect(
    await screen.findByRole('heading', { name: 'Add a second direction with Plus' }),
  ).toBeOnTheScreen();
});
