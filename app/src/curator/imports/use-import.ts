import type { ReplyOf } from '@pizza/core/api/contract';
import type { ImportOptions } from '@pizza/core/api/imports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import equal from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from '../../runtime/runtime';
import { useViewerKey } from '../../runtime/use-read';
import { useWrite } from '../../runtime/use-write';

export type ImportStatus = ReplyOf<'GET /curator/imports/:id'>;

/** The options that change what a sheet means, and so call for a new preview. */
export type Reading = Pick<ImportOptions, 'mapping' | 'defaults'>;

/** For calls that wait on a whole sheet, or on OpenStreetMap. */
export const PATIENTLY = { timeoutMs: 120_000 };

const POLL_MS = 250;

export function useImportStatus(id: number): UseQueryResult<ImportStatus> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: useViewerKey('import', id),
    queryFn: () => api('GET /curator/imports/:id', { params: { id } }),
    refetchInterval: ({ state }) => state.data?.state === 'working' && POLL_MS,
  });
}

interface Draft {
  reading: Reading;
  setReading: (reading: Reading) => void;
  /** Whether the report on screen is of this reading. Nothing is imported unseen. */
  isPreviewed: boolean;
  failure: string | null;
  preview: () => void;
  apply: (skipInvalid: boolean) => void;
}

/** Keeps a draft's preview in step with how the curator wants the sheet read. */
export function useDraft({ id, state, options, failure }: ImportStatus): Draft {
  const { queries } = useRuntime();
  const lastRead = options && { mapping: options.mapping, defaults: options.defaults };
  const [reading, setReading] = useState<Reading>(lastRead ?? { mapping: undefined, defaults: {} });
  const run = useWrite({
    send: (api, body: ImportOptions) =>
      api('PUT /curator/imports/:id/run', { params: { id }, body }),
  });
  const preview = (): void => run.run({ ...reading, dryRun: true, skipInvalid: false });

  const isBehind = state === 'draft' && !equal(reading, lastRead);
  const catchUp = useEffectEvent(preview);
  useEffect(() => {
    if (isBehind) catchUp();
  }, [isBehind, options]);

  // The work ends after the call that started it, so that call's refresh came too early.
  useEffect(() => {
    if (state === 'applied') void queries.invalidateQueries();
  }, [state, queries]);

  return {
    reading,
    setReading,
    isPreviewed: state === 'draft' && !isBehind && !run.isBusy && !failure,
    failure: run.failure ?? failure,
    preview,
    apply: (skipInvalid) => run.run({ ...reading, dryRun: false, skipInvalid }),
  };
}
