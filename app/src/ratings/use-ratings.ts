import type { ReplyOf } from '@pizza/core/api/contract';
import { MINUTE_MS } from '@pizza/core/county/time';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/runtime';
import { usePages, useViewerKey, type Pages } from '../runtime/use-read';

const NO_AVERAGES = {};

/** Each place's quality average as this viewer sees it, by the place's id. */
export function useQualityAverages(): Partial<Record<string, number>> {
  const { api } = useRuntime();
  const queryKey = useViewerKey('saved', 'averages');
  return (
    useQuery({ queryKey, queryFn: () => api('GET /quality-averages'), staleTime: MINUTE_MS })
      .data ?? NO_AVERAGES
  );
}

export function usePlaceRatings(id: string): Pages<ReplyOf<'GET /places/:id/ratings'>> {
  const { api } = useRuntime();
  return usePages(['saved', 'ratings', id], (query) =>
    api('GET /places/:id/ratings', { params: { id }, query }),
  );
}

export function formatStars(average: number | undefined): string | null {
  return average === undefined ? null : `★\u00A0${average.toFixed(1)}`;
}
