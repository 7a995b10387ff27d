import equal from 'fast-deep-equal';

/** Whether a record already holds these values, which is how a repeated write is recognised. */
export function holds<Fields extends object>(record: NoInfer<Fields>, fields: Fields): boolean {
  return equal(record, { ...record, ...fields });
}
