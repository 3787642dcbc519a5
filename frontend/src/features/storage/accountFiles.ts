import { createId } from '@/database/createId';
import type { FileStore } from '@/services/fileStore';

export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

/** A file here that no material refers to is deleted at the next start. */
export function getMediaDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/media`;
}

export function getThumbnailDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/thumbnails`;
}

export function getThumbnailPath(accountId: string, materialId: string): string {
  return `${getThumbnailDirectory(accountId)}/${materialId}.jpg`;
}

/** Returns an unused path. An extension that is not plain letters and digits is left out. */
export function createMediaPath(accountId: string, fileExtension: string | null): string {
  const suffix = fileExtension && /^[a-z\d]{1,8}$/i.test(fileExtension) ? `.${fileExtension}` : '';
  return `${getMediaDirectory(accountId)}/${createId()}${suffix}`;
}

export function deleteAccountFiles(fileStore: FileStore, accountId: string): Promise<void> {
  return fileStore.deleteDirectory(getAccountDirectory(accountId));
}
