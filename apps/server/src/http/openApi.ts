import { errorBody, type Endpoint } from '@studio/domain/api/endpoint';
import { noOutput } from '@studio/domain/api/fields';
import { pathParameters } from '@studio/domain/api/request';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Route } from './route.ts';

const FILE_BODY = { required: true, content: { 'application/octet-stream': {} } };

function json(schema: object): object {
  return { content: { 'application/json': { schema } } };
}

function describeInput(endpoint: Endpoint): object {
  const { properties = {}, required = [] } = z.toJSONSchema(endpoint.input, {
    io: 'input',
    unrepresentable: 'any',
  });
  const inPath = pathParameters(endpoint);
  const others = Object.keys(properties).filter((name) => !inPath.includes(name));

  function parameter(name: string): object {
    return {
      name,
      in: inPath.includes(name) ? 'path' : 'query',
      required: required.includes(name),
      schema: properties[name],
    };
  }

  if (endpoint.method === 'GET') return { parameters: [...inPath, ...others].map(parameter) };
  if (endpoint.maxFileBytes) {
    const inQuery = others.filter((name) => name !== 'file');
    return { parameters: [...inPath, ...inQuery].map(parameter), requestBody: FILE_BODY };
  }

  const body = {
    type: 'object',
    properties: Object.fromEntries(others.map((name) => [name, properties[name]])),
    required: others.filter((name) => required.includes(name)),
  };
  return {
    parameters: inPath.map(parameter),
    requestBody: { required: body.required.length > 0, ...json(body) },
  };
}

function describeOperation(endpoint: Endpoint): object {
  const { summary, roles, output } = endpoint;
  const success =
    output === noOutput
      ? { 204: { description: 'Done' } }
      : { 200: { description: 'The result', ...json(z.toJSONSchema(output)) } };

  return {
    summary,
    description: roles === 'public' ? 'Needs no sign-in.' : `Roles: ${roles.join(', ')}.`,
    security: roles === 'public' ? [] : [{ accessToken: [] }],
    ...describeInput(endpoint),
    responses: { ...success, default: { $ref: '#/components/responses/Refusal' } },
  };
}

function describeApi(routes: Route[]): object {
  const paths: Record<string, object> = {};
  for (const { endpoint } of routes) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(endpoint) };
  }

  return {
    openapi: '3.1.0',
    info: { title: 'Production Studio Management', version: '1' },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'A refusal', ...json(z.toJSONSchema(errorBody)) } },
    },
  };
}

export function serveOpenApi(app: FastifyInstance, routes: Route[]): void {
  let description: object | undefined;
  app.get('/openapi.json', () => (description ??= describeApi(routes)));
}
