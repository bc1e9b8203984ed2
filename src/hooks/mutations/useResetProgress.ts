import { ALL_SAVED_DATA } from '../queries/savedDataQueries';
import { useServices } from '../useServices';
import { useStorageMutation } from './useStorageMutation';

export function useResetProgress() {
  return useStorageMutation(useServices().storage.resetProgress, ALL_SAVED_DATA);
}
