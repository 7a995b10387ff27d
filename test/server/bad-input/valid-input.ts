import type { Random } from '../../../dev/random';
import type { Operation, Schema } from './operations';
import type { Scene } from './scene';

export interface Input {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

/** One value within an input, at any depth. */
export interface Field {
  name: string;
  schema: Schema;
  value: unknown;
  replace: (value: unknown) => void;
}

const TEXTS = ['Cheese', 'Large 14"', 'Café Piña 🍕', '<b>Hot</b> & "fresh"', "50% o'; --"];

/** An input that the operation accepts in this scene, and each of its fields. */
export function validInput(operation: Operation, scene: Scene, random: Random) {
  const fields: Field[] = [];

  function fill<Parent extends object>(parent: Parent, key: string, schema: Schema, name: string) {
    const replace = (value: unknown) => Object.assign(parent, { [key]: value });
    const variant = random.pick(schema.oneOf ?? schema.anyOf ?? [schema]);
    const value = generate(variant, name);
    fields.push({ name, value, replace, schema: schema.anyOf?.[0] ?? variant });
    return replace(value);
  }

  function generateObject(schema: Schema, name: string) {
    const object = {};
    for (const [key, property] of Object.entries(schema.properties ?? {})) {
      const isGiven = schema.required?.includes(key) || random.chance(0.5);
      if (isGiven) fill(object, key, property, `${name}.${key}`);
    }
    if (schema.propertyNames && schema.additionalProperties) {
      const key = String(generate(schema.propertyNames, name));
      fill(object, key, schema.additionalProperties, `${name}.${key}`);
    }
    return object;
  }

  function generate(schema: Schema, name: string): unknown {
    const { minimum = 1, maximum = 1_000 } = schema;
    const type = random.pick([schema.type].flat());
    if (type === 'null') return null;
    if (type === 'object') return generateObject(schema, name);
    if (type === 'array') return fill([], '0', schema.items!, name);
    if (schema.format === 'binary') return scene.file;

    const known = scene.valueFor(operation.name, name);
    if (known !== undefined) return known;
    if (schema.enum) return random.pick(schema.enum);
    if (type === 'boolean') return random.chance(0.5);
    if (type === 'string') return random.pick(TEXTS);
    return random.pick([minimum, maximum]);
  }

  // Fields are named after the path up to its id, so "/curator/places/{id}" has "curator.places.id".
  const subject = operation.name.split('/{')[0].split('/').slice(1).join('.');
  const { path, query, body } = operation.input.properties!;
  const input: Input = {
    path: generateObject(path, `.${subject}`),
    query: generateObject(query, `.${subject}`),
  };
  if (body) fill(input, 'body', body, `.${subject}`);
  return { input, fields };
}
