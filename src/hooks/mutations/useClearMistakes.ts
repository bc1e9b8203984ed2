import { useServices } from '../useServices';
import { useStorageMutation } from './useStorageMutation';

export function useClearMistakes() {
  return useStorageMutation(useServices().storage.clearMistakes, ['mistakes']);
}
