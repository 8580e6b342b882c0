import document from '../../openapi.json' with { type: 'json' };
import type { Fields } from './record-requests.js';
import type { TestServer } from './test-server.js';

export interface Schema {
  $ref?: string;
  type?: string;
  format?: string;
  pattern?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  properties?: Record<string, Schema>;
}

interface OperationObject {
  operationId: string;
  parameters: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Operation extends OperationObject {
  method: string;
  path: string;
}

export interface OperationResponse {
  status: number;
  text: string;
}

const paths = document.paths as Record<string, Record<string, OperationObject>>;
const schemas = document.components.schemas as Record<string, Schema>;

/** Every operation in openapi.json. */
export const OPERATIONS: Operation[] = Object.entries(paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
);

/** The operation's path, query and body fields. */
export function getInputSchemas({
  parameters,
  requestBody,
}: Operation): [name: string, schema: Schema][] {
  const [content] = Object.values(requestBody?.content ?? {});
  const bodySchemaName = content?.schema.$ref?.split('/').at(-1);
  return [
    ...parameters.map(({ name, schema }): [string, Schema] => [name, schema]),
    ...Object.entries(
      bodySchemaName ? (schemas[bodySchemaName].properties ?? {}) : {},
    ),
  ];
}

function toText(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function encodeBody(
  { requestBody }: Operation,
  fields: Fields,
): Blob | FormData | undefined {
  if (!requestBody) {
    return undefined;
  }
  if ('application/json' in requestBody.content) {
    return new Blob([JSON.stringify(fields)], { type: 'application/json' });
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, toText(value));
  }
  return form;
}

/** Sends each field of `input` in the path, the query or the body, as the operation declares. */
export async function callOperation(
  server: TestServer,
  operation: Operation,
  input: Fields,
  headers: Record<string, string>,
): Promise<OperationResponse> {
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(toText(input[name])),
  );
  const url = new URL(path, server.url);
  const bodyFields: Fields = {};
  for (const [name, value] of Object.entries(input)) {
    const parameter = operation.parameters.find(
      (candidate) => candidate.name === name,
    );
    if (!parameter) {
      bodyFields[name] = value;
    } else if (parameter.in === 'query') {
      url.searchParams.set(name, toText(value));
    }
  }

  const response = await fetch(url, {
    method: operation.method,
    headers,
    body: encodeBody(operation, bodyFields),
  });
  if (response.headers.get('Content-Type')?.startsWith('text/event-stream')) {
    await response.body?.cancel();
    return { status: response.status, text: '' };
  }
  return { status: response.status, text: await response.text() };
}
