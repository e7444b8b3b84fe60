import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Every operation of `openapi.json`, with its `path` and `method`. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);

/** Lists `schema` and all that it contains. `keys` leads to a field; an array gives its first item. */
function listSchemaFields(schema, keys) {
  if (schema.$ref) {
    return listSchemaFields(document.components.schemas[schema.$ref.split('/').at(-1)], keys);
  }
  const variants = schema.allOf ?? schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap((variant) => listSchemaFields(variant, keys));
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { keys, schema },
    ...children.flatMap(([key, childSchema]) => listSchemaFields(childSchema, [...keys, key])),
  ];
}

/** Lists the fields of an operation's path, query and JSON body, optional ones included. */
export function listRequestFields({ parameters = [], requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap(({ name, schema, in: location }) =>
      listSchemaFields(schema, [location === 'path' ? 'params' : 'query', name]),
    ),
    ...(bodySchema ? listSchemaFields(bodySchema, ['body']) : []),
  ];
}

/** Keeps `%` as it is, so that a value can hold malformed percent-encoding. */
function encodeValue(value) {
  return String(value).toWellFormed().split('%').map(encodeURIComponent).join('%');
}

/** Returns the status of the response. `rawBody` replaces the JSON of `body`. */
export async function sendRequest(server, { method, path }, request) {
  const { token, params = {}, query = {}, body, rawBody, headers } = request;
  const pathname = path.replace(/\{(\w+)\}/g, (_, name) => encodeValue(params[name]));
  const search = Object.entries(query)
    .flatMap(([name, values]) => [values].flat().map((value) => `${name}=${encodeValue(value)}`))
    .join('&');
  const response = await fetch(`${server.url}${pathname}?${search}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: rawBody ?? JSON.stringify(body),
  });
  // An event stream stays open until the server stops.
  if (response.headers.get('Content-Type') !== 'text/event-stream') await response.arrayBuffer();
  return response.status;
}
