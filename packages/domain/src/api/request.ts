import type { Endpoint } from './endpoint.ts';
import { fileBytes } from './fields.ts';

const PATH_PARAMETER = /:(\w+)/g;

export function pathParameters(endpoint: Endpoint): string[] {
  return (endpoint.path.match(PATH_PARAMETER) ?? []).map((parameter) => parameter.slice(1));
}

export interface HttpRequest {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

function withQuery(path: string, fields: [string, unknown][]): string {
  const query = fields.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return query ? `${path}?${query}` : path;
}

export function requestFor(endpoint: Endpoint, input: Record<string, unknown>): HttpRequest {
  const { method } = endpoint;
  const path = endpoint.path.replace(PATH_PARAMETER, (_match, name: string) =>
    encodeURIComponent(String(input[name])),
  );

  const inPath = pathParameters(endpoint);
  const fields = Object.entries(input).filter(
    ([name, value]) => value !== undefined && !inPath.includes(name),
  );

  if (endpoint.maxFileBytes) {
    const others = fields.filter(([name]) => name !== 'file');
    const headers = { 'content-type': 'application/octet-stream' };
    return { method, path: withQuery(path, others), headers, body: fileBytes.optional().parse(input.file) };
  }

  if (method === 'GET') return { method, path: withQuery(path, fields) };

  const body = JSON.stringify(Object.fromEntries(fields));
  return { method, path, headers: { 'content-type': 'application/json' }, body };
}
