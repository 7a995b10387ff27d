export const SHEET_KINDS = ['prices', 'places'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

/** The columns of the two files, in the order in which exports write them. */
export const PLACE_COLUMNS = [
  'name',
  'type',
  'chain',
  'address',
  'lat',
  'lng',
  'phone',
  'order_url',
  'menu_url',
  'active',
  'tax_percent',
  'delivery_fee',
  'delivery_minimum',
  'osm_id',
] as const;

export const PRICE_COLUMNS = [
  'place',
  'address',
  'chain',
  'item',
  'category',
  'size',
  'price',
  'source',
  'source_note',
  'refreshed',
  'area_sq_in',
  'weight_oz',
  'slices_per_pizza',
  'meal',
  'min_quantity',
  'bundle_quantity',
  'code',
  'fulfillment',
  'days',
  'ends',
  'membership',
] as const;

export type PlaceColumn = (typeof PLACE_COLUMNS)[number];
export type PriceColumn = (typeof PRICE_COLUMNS)[number];
export type ColumnName = PlaceColumn | PriceColumn;

export const COLUMNS: Record<SheetKind, readonly ColumnName[]> = {
  places: PLACE_COLUMNS,
  prices: PRICE_COLUMNS,
};

const MEGABYTE = 1024 * 1024;

export const SHEET_LIMITS = {
  fileBytes: 20 * MEGABYTE,
  unpackedBytes: 200 * MEGABYTE,
  rows: 200_000,
  columns: 200,
  /** A row for a chain counts once for each branch. */
  prices: 400_000,
  addressLookUps: 1_000,
};

export const FILE_TOO_LARGE = 'The file is larger than 20 MB. Split it and import each part.';
