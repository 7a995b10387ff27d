import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/**
 * Code that is left out of the first download. React.lazy would hold it back for 300 ms, and would
 * never try again after a failure.
 */
export function useModule<Module>(
  name: string,
  load: () => Promise<Module>,
  { enabled = true } = {},
): UseQueryResult<Module> {
  return useQuery({
    queryKey: ['module', name],
    queryFn: load,
    staleTime: Infinity,
    structuralSharing: false,
    enabled,
  });
}
