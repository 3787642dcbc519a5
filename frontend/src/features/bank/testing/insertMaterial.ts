import { materials, segments } from '@/database/schema/materials';
import type { DirectionScope } from '@/database/scope';

/** Inserts "Island" with the id `material`, and its one line with the id `segment`. */
export async function insertMaterial(
  { database, direction }: DirectionScope,
  text: string,
): Promise<void> {
  await database.insert(materials).values({
    id: 'material',
    directionId: direction.id,
    type: 'text',
    title: 'Island',
    createdAt: 0,
  });
  await database.insert(segments).values({ id: 'segment', materialId: 'material', index: 0, text });
}
