import { useQueryClient } from '@tanstack/react-query';

/** Fetches again every resource that is on screen. */
export function useRefreshShown() {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
