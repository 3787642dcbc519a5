import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { createDirectionIdColumn } from './directions';

export const MATERIAL_TYPES = ['text', 'subtitle', 'audio', 'video', 'image'] as const;

export const materials = sqliteTable(
  'materials',
  {
    id: text().primaryKey(),
    directionId: createDirectionIdColumn(),
    type: text({ enum: MATERIAL_TYPES }).notNull(),
    title: text().notNull(),
    /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
    localUri: text(),
    remoteKey: text(),
    mimeType: text(),
    /** Without the dot. iOS selects the decoder by extension, so a download must restore it. */
    fileExtension: text(),
    sizeBytes: integer().notNull().default(0),
    durationMs: integer(),
    segmentCount: integer().notNull().default(0),
    subtitleOffsetMs: integer().notNull().default(0),
    lastSegmentIndex: integer().notNull().default(0),
    lastPositionMs: integer().notNull().default(0),
    lastOpenedAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('materials_by_direction').on(table.directionId, table.createdAt),
    index('materials_by_last_opened').on(table.directionId, table.lastOpenedAt),
  ],
);

export const segments = sqliteTable(
  'segments',
  {
    id: text().primaryKey(),
    materialId: text()
      .notNull()
      .references(() => materials.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    text: text().notNull(),
    translation: text(),
    startMs: integer(),
    endMs: integer(),
  },
  (table) => [uniqueIndex('segments_by_material').on(table.materialId, table.index)],
);

/** Server files of deleted materials that the server has not yet removed. */
export const pendingMediaDeletions = sqliteTable('pending_media_deletions', {
  remoteKey: text().primaryKey(),
  sizeBytes: integer().notNull(),
});

export type Material = typeof materials.$inferSelect;
export type MaterialType = Material['type'];
export type Segment = typeof segments.$inferSelect;
