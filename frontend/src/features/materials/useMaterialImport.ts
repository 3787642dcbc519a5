import { showToast } from '@/components/Toast';
import { useDatabaseMutation } from '@/database/queries';
import { useDirectionScope } from '@/features/directions/activeDirection';
import { useMediaTransfers } from '@/features/storage/useMediaTransfers';
import { useAppNavigation } from '@/navigation/routes';
import { reportError } from '@/services/crashReporting';
import { useServices } from '@/services/services';

import { describeImportError } from './describeImportError';
import { importMaterial, type MaterialImport } from './importMaterial';
import { useUnsavedInput } from './unsavedInput';

/** Saves a form of Add Material, starts the upload of its file, and opens the new material. */
export function useMaterialImport(hasInput: boolean) {
  const scope = useDirectionScope();
  const { fileStore } = useServices();
  const navigation = useAppNavigation();
  const { startUpload } = useMediaTransfers();
  const allowLeaving = useUnsavedInput(hasInput);

  return useDatabaseMutation(
    (material: MaterialImport) => importMaterial(scope, fileStore, material),
    {
      onSuccess: (materialId, { type, source }) => {
        if (source) {
          startUpload(materialId);
          fileStore.deleteCachedCopy(source.uri).catch(reportError);
        }
        // The learner can leave while a large file is copied.
        if (!navigation.isFocused()) return;
        allowLeaving();
        navigation.replace(type === 'image' ? 'ImageWords' : 'Player', { materialId });
      },
      onError: (error) => showToast(describeImportError(error), 'danger'),
    },
  );
}
