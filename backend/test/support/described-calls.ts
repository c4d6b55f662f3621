// Makes calls from nothing but the description that the server gives of itself.
import { randomInt, randomUUID } from 'node:crypto';
import type { Client } from './client';

type Schema = Record<string, any>;
type Key = string | number;
export type Values = { path: any; query: any; body?: any };

/** One place in a call that takes a value, such as `body.players.0.userId`. */
export interface Slot {
  at: Key[];
  schema: Schema;
  required: boolean;
}

export interface Operation {
  /** Such as "GET /games/{id}". */
  name: string;
  method: string;
  path: string;
  isPage: boolean;
  needsStaff: boolean;
  needsSignIn: boolean;
  bodyType?: string;
  /** Of its `Values`. */
  schema: Schema;
}

/** Follows references, and takes the first choice of a union, such as the text of "text or null". */
function plain(schema: Schema, document: Schema): Schema {
  const choice = (schema.anyOf ?? schema.oneOf)?.[0];
  if (choice) return plain(choice, document);
  if (schema.$ref) return plain(valueAt(document, schema.$ref.split('/').slice(1)), document);
  const properties = Object.entries<Schema>(schema.properties ?? {});
  return {
    ...schema,
    properties: Object.fromEntries(properties.map(([key, one]) => [key, plain(one, document)])),
    items: schema.items && plain(schema.items, document),
  };
}

function objectOf(parts: { name: string; schema: Schema; required?: boolean }[]): Schema {
  return {
    type: 'object',
    properties: Object.fromEntries(parts.map(({ name, schema }) => [name, schema])),
    required: parts.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Reads come first and deletions last, so that each call finds the most there. */
export async function describedOperations(client: Client): Promise<Operation[]> {
  const document = (await client.send('GET', '/openapi.json')).body;
  const operations = Object.entries<Schema>(document.paths).flatMap(([path, methods]) =>
    Object.entries<Schema>(methods).map(([verb, described]) => {
      const [bodyType, content] =
        Object.entries<Schema>(described.requestBody?.content ?? {})[0] ?? [];
      const parts = ['path', 'query'].map((name) => ({
        name,
        schema: objectOf(described.parameters.filter((one: Schema) => one.in === name)),
        required: true,
      }));
      if (content) parts.push({ name: 'body', schema: content.schema, required: true });
      const method = verb.toUpperCase();
      return {
        name: `${method} ${path}`,
        method,
        path,
        isPage: ['pages', 'server'].includes(described.tags[0]),
        needsStaff: /staff account/.test(described.description),
        needsSignIn: described.security.length === 1,
        bodyType,
        schema: plain(objectOf(parts), document),
      };
    }),
  );
  const turnOf = ({ method }: Operation) => ({ GET: 0, DELETE: 2 })[method] ?? 1;
  return operations.sort((a, b) => turnOf(a) - turnOf(b));
}

export function slotsOf(schema: Schema, at: Key[] = [], required = true): Slot[] {
  const inside = schema.items
    ? slotsOf(schema.items, [...at, 0], required)
    : Object.entries<Schema>(schema.properties).flatMap(([key, one]) =>
        slotsOf(one, [...at, key], required && Boolean(schema.required?.includes(key))),
      );
  return at.length > 1 || at[0] === 'body' ? [{ at, schema, required }, ...inside] : inside;
}

export function valueAt(values: any, at: Key[]) {
  return at.reduce((inner, key) => inner?.[key], values);
}

export function withValue(values: any, [key, ...rest]: Key[], value: unknown): any {
  if (key === undefined) return value;
  const changed = withValue(values?.[key], rest, value);
  return Object.assign(typeof key === 'number' ? [] : {}, values, { [key]: changed });
}

/** A value that fits the schema. `known` gives, by name, those that must also make sense. */
export function sampleOf(schema: Schema, known: Record<string, unknown>, name = ''): any {
  if (name in known) return known[name];
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return randomUUID();
  if (schema.type === 'array') return [sampleOf(schema.items, known)];
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number')
    return Math.max(1, schema.minimum ?? 1);
  if (schema.type !== 'object') return 'Sample';
  const wanted = Object.keys(schema.properties).filter(
    (key) => schema.required?.includes(key) || key in known,
  );
  return Object.fromEntries(
    wanted.map((key) => [key, sampleOf(schema.properties[key], known, key)]),
  );
}

const textOf = (value: unknown) =>
  (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();

const pairsOf = (fields: unknown) =>
  Object.entries(fields ?? {}).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((one) => [name, one]),
  );

const searchOf = (fields: unknown) =>
  String(new URLSearchParams(pairsOf(fields).map(([name, value]) => [name, textOf(value)])));

function encode(type: string | undefined, body: unknown) {
  if (type === 'application/x-www-form-urlencoded') return searchOf(body);
  if (type !== 'multipart/form-data') return JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of pairsOf(body))
    form.append(name, value instanceof Blob ? value : new Blob([textOf(value)]));
  return form;
}

/** Each call comes from another address, so the server under test must trust one proxy. */
export function sendValues(client: Client, operation: Operation, { path, query, body }: Values) {
  const { method, bodyType } = operation;
  const address = operation.path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(textOf(path[name]) || ' '),
  );
  const encoded = encode(bodyType, body);
  return client.send(method, `${address}?${searchOf(query)}`, encoded, {
    'X-Forwarded-For': `192.0.2.${randomInt(256)}`,
    ...(typeof encoded === 'string' && { 'Content-Type': bodyType! }),
  });
}
