import swagger from '@fastify/swagger';
import type { Route } from '@smart-community/core/api/route';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const errorReply = z.object({ code: z.string(), message: z.string() });

/** A route's declaration in the shape that @fastify/swagger reads. */
function openApiSchemaOf(route: Route): object {
  const paramNames = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const toJson = (schema: z.ZodType, io: 'input' | 'output'): object =>
    z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  const bytes = { type: 'string', format: 'binary' };
  return {
    summary: route.summary,
    description: `Access: ${route.access}`,
    tags: [route.path.split('/')[1]],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    params: {
      type: 'object',
      properties: Object.fromEntries(paramNames.map(name => [name, { type: 'string' }])),
    },
    ...(route.query && { querystring: toJson(route.query, 'input') }),
    ...(route.body && { body: toJson(route.body, 'input') }),
    ...(route.uploadLimit && { consumes: ['application/octet-stream'], body: bytes }),
    response: {
      200: route.reply === 'file' ? bytes : toJson(route.reply, 'output'),
      default: toJson(errorReply, 'output'),
    },
  };
}

/** Must come before the routes. The document is built on the first call of `http.swagger()`. */
export async function describeRoutes(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Smart Community API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => {
      const declaration = route.config?.declaration;
      return { url, schema: declaration ? openApiSchemaOf(declaration) : { hide: true } };
    },
  });
}
