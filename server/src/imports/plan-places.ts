import type { CuratedPlace } from '@pizza/core/api/curation';
import { groupBy } from '@pizza/core/collections';
import { isInsideBox } from '@pizza/core/county/boundary';
import type { Point } from '@pizza/core/county/distance';
import { PLACE_DEFAULTS, PLACE_TYPE_LABELS, placeIdentity } from '@pizza/core/places/place';
import { dotted } from '@pizza/core/words';
import { allPlaces } from '../curation/places';
import type { Db } from '../db/database';
import { filedPlaceSchema, PLACE_LAYOUT, type FiledPlace } from './place-layout';
import { emptyPlan, type Plan } from './plan';
import { fieldReader } from './sheet/layout';
import { refuseRow, requireColumns, type Sheet, type SheetRow } from './sheet/sheet';

type GivenPlace = Partial<FiledPlace> & Pick<FiledPlace, 'name' | 'type' | 'address'>;

interface PlaceRow {
  row: SheetRow;
  given: GivenPlace;
}

/** Where an address is, if the geocoder has found it. */
export type Locate = (address: string) => Point | null;

const DETAILS = filedPlaceSchema.omit({ name: true, address: true }).keyof().options;

function readPlaceRows(sheet: Sheet): PlaceRow[] {
  requireColumns(sheet, [['name'], ['type'], ['address']]);
  const readPlace = fieldReader(sheet, PLACE_LAYOUT, filedPlaceSchema.shape);
  return sheet.rows.flatMap((row) => {
    const { name, type, address, ...details } = readPlace(row);
    if ('lat' in details !== 'lng' in details) {
      refuseRow(row, 'lat' in details ? 'lng' : 'lat', 'Give both coordinates, or neither.');
    }
    if (row.problems.length > 0 || !name || !type || !address) return [];
    return [{ row, given: { name, type, address, ...details } }];
  });
}

function differingFields(a: Partial<FiledPlace>, b: Partial<FiledPlace>): (keyof FiledPlace)[] {
  return DETAILS.filter((field) => field in a && field in b && a[field] !== b[field]);
}

/** Rows about one place may add to each other, but not disagree. */
function combine(rows: PlaceRow[]): GivenPlace | null {
  let combined = rows[0].given;
  for (const { row, given } of rows.slice(1)) {
    const [field] = differingFields(combined, given);
    if (field) {
      const cause = `Rows ${rows[0].row.number} and ${row.number} disagree about this place. Keep one of them.`;
      for (const each of rows) refuseRow(each.row, PLACE_LAYOUT[field].column, cause);
      return null;
    }
    combined = { ...given, ...combined };
  }
  return combined;
}

function newPlace(given: GivenPlace, row: SheetRow, locate: Locate): FiledPlace | null {
  const { lat, lng } = given;
  const point = lat !== undefined && lng !== undefined ? { lat, lng } : locate(given.address);
  if (point && isInsideBox(point)) return { active: true, ...PLACE_DEFAULTS, ...given, ...point };
  refuseRow(row, 'lat', 'The address could not be located in the county. Fill in lat and lng.');
  return null;
}

function describeChange(stored: CuratedPlace | undefined, given: GivenPlace): string {
  const columns = stored
    ? differingFields(stored, given).map((field) => PLACE_LAYOUT[field].column)
    : [];
  return dotted(
    PLACE_TYPE_LABELS[given.type],
    given.chainName,
    columns.length > 0 && `Sets ${columns.join(', ')}`,
  );
}

/** Works out what a sheet of places would change, without changing it. */
export async function planPlaces(db: Db, sheet: Sheet, locate: Locate): Promise<Plan> {
  const known = new Map((await allPlaces(db)).map((place) => [placeIdentity(place), place]));
  const { changes, tally } = emptyPlan();

  for (const [identity, rows] of groupBy(readPlaceRows(sheet), ({ given }) =>
    placeIdentity(given),
  )) {
    const given = combine(rows);
    if (!given) continue;
    const stored = known.get(identity);
    const place = stored
      ? { ...stored, ...given, name: stored.name, address: stored.address }
      : newPlace(given, rows[0].row, locate);
    if (!place) continue;

    const change = stored && differingFields(stored, given).length > 0 ? 'changed' : 'unchanged';
    const outcome = stored ? change : 'added';
    if (outcome !== 'unchanged') changes[outcome].push(place);
    rows.forEach(({ row }, index) =>
      tally.note(index === 0 ? outcome : 'unchanged', row.number, () => ({
        subject: place.name,
        place: place.address,
        detail: describeChange(stored, given),
      })),
    );
  }
  return { changes, tally };
}
