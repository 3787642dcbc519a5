import type { PhotoResult, Photos } from '@/services/photos';

export function createFakePhotos(result: PhotoResult = { status: 'cancelled' }): Photos {
  return { pickPhoto: async () => result, recoverPhoto: async () => ({ status: 'cancelled' }) };
}
