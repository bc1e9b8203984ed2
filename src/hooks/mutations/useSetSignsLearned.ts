import { useServices } from '../useServices';
import { useStorageMutation } from './useStorageMutation';

export function useSetSignsLearned() {
  const { storage, clock } = useServices();
  return useStorageMutation(
    ({ signIds, learned }: { signIds: readonly string[]; learned: boolean }) =>
      storage.setSignsLearned(signIds, learned ? clock.getNowMs() : null),
    ['signProgress'],
  );
}
