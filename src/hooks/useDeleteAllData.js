import { useMutation, useQueryClient } from '@tanstack/react-query';
import { deleteAllData } from '../services/deleteAllData';
import { useServiceContext } from './useServiceContext';

export function useDeleteAllData() {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteAllData(context),
    // Mounted queries reload from the empty tables; removing them would detach their observers.
    onSettled: () => {
      queryClient.getMutationCache().clear();
      queryClient.removeQueries({ type: 'inactive' });
      return queryClient.invalidateQueries();
    },
  });
}
