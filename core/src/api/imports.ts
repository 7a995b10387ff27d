import * as z from 'zod';
import { PLACE_COLUMNS, PRICE_COLUMNS, SHEET_KINDS, SHEET_LIMITS } from '../imports/columns';
import { line } from '../text-schema';
import type { Endpoints } from './endpoint';
import { serialParams } from './params';

const kind = z.enum(SHEET_KINDS);
const columnName = z.enum([...PLACE_COLUMNS, ...PRICE_COLUMNS]);

const mappingSchema = z
  .array(columnName.nullable())
  .max(SHEET_LIMITS.columns)
  .describe('What each column of the sheet holds, from left to right. Null ignores it.');

const importOptionsSchema = z.object({
  mapping: mappingSchema.optional(),
  defaults: z
    .partialRecord(columnName, line(200))
    .describe('Values for the whole sheet, used wherever a row has none.'),
  skipInvalid: z.boolean(),
  dryRun: z.boolean(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const rowProblemSchema = z.object({
  row: z.int().nullable(),
  column: z.string().nullable(),
  cause: z.string(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

const outcome = z.enum(['added', 'changed', 'unchanged', 'older']);
export type RowOutcome = z.infer<typeof outcome>;

const previewRowSchema = z.object({
  row: z.int(),
  outcome,
  subject: z.string(),
  place: z.string(),
  detail: z.string(),
  isSuspicious: z.boolean().describe('Over three times, or under a third of, the last price.'),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

const countsSchema = z.record(z.enum([...outcome.options, 'wrong', 'suspicious']), z.int());
export type ImportCounts = z.infer<typeof countsSchema>;

const importReportSchema = z.object({
  headings: z.array(z.object({ text: z.string(), example: z.string() })),
  mapping: mappingSchema,
  counts: countsSchema,
  problems: z.array(rowProblemSchema),
  rows: z.array(previewRowSchema).describe('The first few of each outcome.'),
  isWritten: z.boolean(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const importSchema = z.object({
  id: z.int(),
  kind,
  fileName: z.string(),
  state: z.enum(['draft', 'working', 'applied', 'undone']),
  createdAt: z.iso.datetime(),
});
export type ImportState = z.infer<typeof importSchema>['state'];

const created = z.object({ id: z.int() });

export const importEndpoints = {
  'POST /curator/imports': {
    summary: 'Upload a CSV, TSV or .xlsx file as a draft import',
    access: 'curator',
    query: z.object({ kind, fileName: line(200).min(1) }),
    uploadLimit: SHEET_LIMITS.fileBytes,
    reply: created,
  },
  'POST /curator/imports/find-places': {
    summary: "Make a draft import of the county's pizzerias and supermarkets in OpenStreetMap",
    access: 'curator',
    reply: created,
  },
  'PUT /curator/imports/:id/run': {
    summary: 'Start to preview or apply a draft. Poll the import for progress and the report',
    access: 'curator',
    params: serialParams,
    body: importOptionsSchema,
  },
  'GET /curator/imports/:id': {
    summary: "An import's state, progress and latest report",
    access: 'curator',
    params: serialParams,
    reply: importSchema.extend({
      options: importOptionsSchema.nullable(),
      progress: z.object({ step: z.string(), share: z.number() }).nullable(),
      report: importReportSchema.nullable(),
      failure: z.string().nullable(),
    }),
  },
  'GET /curator/imports': {
    summary: 'The last 50 imports that were applied',
    access: 'curator',
    reply: z.array(importSchema.extend({ counts: countsSchema })),
  },
  'POST /curator/imports/:id/undo': {
    summary: 'Undo an import. Records that were edited since are kept as they are',
    access: 'curator',
    params: serialParams,
    reply: z.object({ undone: z.int(), kept: z.int() }),
  },
  'GET /curator/exports/:kind': {
    summary: 'Every place or every price, as CSV',
    access: 'curator',
    params: z.object({ kind }),
    reply: z.object({ csv: z.string() }),
  },
} satisfies Endpoints;
