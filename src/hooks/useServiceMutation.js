import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServiceContext } from './useServiceContext';

/** Returns a mutation that calls `serviceFunction(context, variables)` and reloads `queryKey`. */
export function useServiceMutation(serviceFunction, queryKey) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => serviceFunction(context, variables),
    // Not awaited, so that a screen leaves a deleted record before the reload drops it.
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
