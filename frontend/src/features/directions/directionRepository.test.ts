import { materials } from '@/database/schema/materials';
import { addTestDirection, createTestScope, type TestScope } from '@/testing/testScope';

import { createDirectionRepository } from './directionRepository';

let scope: TestScope;
let repository: ReturnType<typeof createDirectionRepository>;

beforeEach(async () => {
  scope = await createTestScope({ baseLang: 'zh-Hant', targetLang: 'en' });
  repository = createDirectionRepository(scope);
});

async function addMaterial(): Promise<void> {
  await scope.database.insert(materials).values({
    id: 'm',
    directionId: scope.direction.id,
    type: 'text',
    title: 'Title',
    createdAt: 0,
  });
}

describe('createDirection', () => {
  it('makes the new direction the only active one', async () => {
    await repository.createDirection({ baseLang: 'en', targetLang: 'ja' });
    expect(await repository.listDirections()).toMatchObject([
      { targetLang: 'en', active: false },
      { targetLang: 'ja', active: true },
    ]);
  });

  it('rejects a pair that exists', async () => {
    await expect(
      repository.createDirection({ baseLang: 'zh-Hant', targetLang: 'en' }),
    ).rejects.toMatchObject({ cause: { message: expect.stringContaining('UNIQUE') } });
  });

  it('rejects equal languages', async () => {
    await expect(
      repository.createDirection({ baseLang: 'de', targetLang: 'de' }),
    ).rejects.toMatchObject({ cause: { message: expect.stringContaining('CHECK') } });
  });
});

describe('updateDirection', () => {
  it('changes baseLang of a direction with materials', async () => {
    await addMaterial();
    await repository.updateDirection(scope.direction.id, { baseLang: 'ja', targetLang: 'en' });
    expect(await repository.findActiveDirection()).toMatchObject({ baseLang: 'ja' });
  });

  it('rejects a new targetLang for a direction with materials', async () => {
    await addMaterial();
    await expect(
      repository.updateDirection(scope.direction.id, { baseLang: 'zh-Hant', targetLang: 'fr' }),
    ).rejects.toThrow('not empty');
  });
});

describe('deleteDirection', () => {
  it('deletes the materials of the direction', async () => {
    await addMaterial();
    await repository.deleteDirection(scope.direction.id);
    expect(await scope.database.$count(materials)).toBe(0);
  });

  it('activates another direction when the active one goes', async () => {
    const { direction } = await addTestDirection(scope, { baseLang: 'en', targetLang: 'ja' });
    await repository.deleteDirection(direction.id);
    expect(await repository.findActiveDirection()).toMatchObject({ targetLang: 'en' });
  });
});

it('counts materials for each direction separately', async () => {
  await addMaterial();
  await addTestDirection(scope, { baseLang: 'en', targetLang: 'ja' });
  expect(await repository.listDirections()).toMatchObject([
    { materialCount: 1 },
    { materialCount: 0 },
  ]);
});
