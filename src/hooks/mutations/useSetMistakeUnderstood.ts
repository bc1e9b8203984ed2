import { useServices } from '../useServices';
import { useStorageMutation } from './useStorageMutation';

export function useSetMistakeUnderstood() {
  const { storage } = useServices();
  return useStorageMutation(
    ({ id, understood }: { id: string; understood: boolean }) => storage.updateMistake({ id, understood }),
    ['mistakes'],
  );
}
