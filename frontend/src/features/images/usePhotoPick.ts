import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PhotoSource } from '@/services/photos';
import { useServices } from '@/services/services';

/** Holds the picked photo. A cancelled or failed pick keeps the previous one. */
export function usePhotoPick() {
  const { photos } = useServices();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const { mutate, data, variables, isPending, isError } = useMutation({
    mutationFn: (source: PhotoSource | 'recovery') =>
      source === 'recovery' ? photos.recoverPhoto() : photos.pickPhoto(source),
    onSuccess: (result) => {
      if (result.status === 'picked') setPhotoUri(result.uri);
    },
    // The form shows the failure in place of the default toast.
    onError: () => undefined,
  });

  useEffect(() => mutate('recovery'), [mutate]);

  return {
    photoUri,
    pickPhoto: mutate,
    pendingSource: isPending ? variables : undefined,
    isCameraDenied: data?.status === 'cameraDenied',
    isError,
  };
}
