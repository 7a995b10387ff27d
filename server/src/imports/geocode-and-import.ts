import { SHEET_LIMITS } from '@pizza/core/imports/columns';
import pLimit from 'p-limit';
import type { Geocoder } from '../geocoding/geocoder';
import { OperatorError } from '../operator-error';
import type { ImportJob, ImportResult, OnProgress } from './import-sheet';

const LOOK_UPS_AT_ONCE = 4;

/** Runs a job, and if it names new places without coordinates, locates them and runs it again. */
export async function geocodeAndImport(
  run: (job: ImportJob, onProgress: OnProgress) => Promise<ImportResult>,
  job: ImportJob,
  geocoder: Geocoder | null,
  onProgress: OnProgress,
): Promise<ImportResult> {
  const first = await run(job, onProgress);
  const { unlocated } = first;
  if (unlocated.length === 0) return first;
  if (unlocated.length > SHEET_LIMITS.addressLookUps) {
    throw new OperatorError(
      'More than 1,000 places lack coordinates: fill in lat and lng, or split the sheet.',
    );
  }

  const queue = pLimit(LOOK_UPS_AT_ONCE);
  let done = 0;
  const lookUp = async (address: string): Promise<void> => {
    job.locations.set(address, (await geocoder?.locate(address)) ?? null);
    onProgress({ step: 'Looking up addresses', share: ++done / unlocated.length });
  };
  await Promise.all(unlocated.map((address) => queue(lookUp, address))).catch((cause: unknown) => {
    queue.clearQueue();
    throw new OperatorError(
      'Address look-up is not answering: try again, or fill in lat and lng.',
      { cause },
    );
  });
  return run(job, onProgress);
}
