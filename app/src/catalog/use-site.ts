import type { ReplyOf } from '@pizza/core/api/contract';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/runtime';

export function useSite(): ReplyOf<'GET /site'> | undefined {
  const { api } = useRuntime();
  return useQuery({ queryKey: ['site'], queryFn: () => api('GET /site'), staleTime: Infinity })
    .data;
}
