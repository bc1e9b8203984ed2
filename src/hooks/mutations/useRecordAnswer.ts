import { useServices } from '../useServices';
import { useStorageMutation } from './useStorageMutation';

/** Records an answer of a review session. */
export function useRecordAnswer() {
  const { storage, clock } = useServices();
  return useStorageMutation(
    ({ signId, chosenSignId }: { signId: string; chosenSignId: string }) =>
      storage.recordAnswer({ signId, chosenSignId, answeredAt: clock.getNowMs() }, null),
    ['signProgress', 'dailyAccuracy'],
  );
}
