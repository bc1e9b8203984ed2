import { useServices } from '../useServices';
import { useStorageMutation } from './useStorageMutation';

export function useDeleteMistake() {
  return useStorageMutation(useServices().storage.deleteMistake, ['mistakes']);
}
