import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { APP_NAME } from '@pizza/core/words';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export const FILE_TYPE = 'application/octet-stream';

// Zod has no schema for a file's bytes.
const FILE_BODY = { consumes: [FILE_TYPE], body: { type: 'string', format: 'binary' } };

const transform: SwaggerTransform = (input) => {
  const { schema, url } = jsonSchemaTransform(input);
  const isUpload = input.route.bodyLimit !== undefined;
  return { url, schema: { ...schema, ...(isUpload && FILE_BODY) } };
};

/** Makes `api.swagger()` describe every route that is added after this. */
export async function describeRoutes(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    transform,
    openapi: {
      openapi: '3.1.0',
      info: { title: APP_NAME, version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
  });
}
