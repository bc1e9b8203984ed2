import { useServices } from '../useServices';
import { useStorageMutation } from './useStorageMutation';

export function useUpdateSettings() {
  return useStorageMutation(useServices().storage.updateSettings, ['settings']);
}
