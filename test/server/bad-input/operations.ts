import type { Access } from '@pizza/core/accounts/access';
import { API_PREFIX } from '@pizza/core/api/endpoint';

/** The part of JSON Schema that the document uses. */
export interface Schema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  oneOf?: Schema[];
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  propertyNames?: Schema;
  additionalProperties?: Schema;
  items?: Schema;
  minItems?: number;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

export interface Operation {
  /** Such as "GET /places/{id}". */
  name: string;
  access: Access;
  /** An object of `path`, `query` and `body`. */
  input: Schema;
  contentType?: string;
}

interface Described {
  description: string;
  parameters?: { in: string; name: string; required: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

function parametersIn(place: string, { parameters = [] }: Described): Schema {
  const here = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(here.map(({ name, schema }) => [name, schema])),
    required: here.filter(({ required }) => required).map(({ name }) => name),
  };
}

function toOperation(name: string, described: Described): Operation {
  const [contentType, body] = Object.entries(described.requestBody?.content ?? {})[0] ?? [];
  const properties = {
    path: parametersIn('path', described),
    query: parametersIn('query', described),
    ...(body && { body: body.schema }),
  };
  return {
    name,
    contentType,
    access: /Open to any (\w+)/.exec(described.description)![1] as Access,
    input: { type: 'object', properties, required: Object.keys(properties) },
  };
}

/** Every operation of the OpenAPI document that a server serves. */
export async function operationsOf(origin: string) {
  const response = await fetch(`${origin}${API_PREFIX}/openapi.json`);
  const { paths }: { paths: Record<string, Record<string, Described>> } = await response.json();
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, described]) =>
      toOperation(`${method.toUpperCase()} ${path.slice(API_PREFIX.length)}`, described),
    ),
  );
}
