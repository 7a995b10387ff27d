import { ApiError } from '@pizza/core/api/api-error';
import {
  contract,
  type AccessOf,
  type EndpointName,
  type InputOf,
  type ReplyOf,
} from '@pizza/core/api/contract';
import type { Endpoint } from '@pizza/core/api/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { Viewer } from '../accounts/sessions';
import { FILE_TYPE } from './openapi';

/** A reply that is JSON already. The busiest and longest use it, and tests hold them to their schema. */
export class RawJson {
  constructor(readonly payload: string | Buffer) {}
}

export type Call<Name extends EndpointName> = InputOf<Name> & {
  viewer: AccessOf<Name> extends 'guest' ? null : Viewer;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<Name extends EndpointName> =
  ReplyOf<Name> extends undefined ? void : ReplyOf<Name> | RawJson;

/** Serves one endpoint of the contract, which supplies its path, schemas and access rule. */
export type Route = <Name extends EndpointName>(
  name: Name,
  handler: (call: Call<Name>) => Promise<Answer<Name>> | Answer<Name>,
) => void;

const problemSchema = z
  .object({ message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .describe('A refusal');

function schemaOf({ summary, access, params, query, body, reply }: Endpoint): FastifySchema {
  return {
    summary,
    description: `Open to any ${access}.`,
    security: access === 'guest' ? [] : [{ token: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      ...(reply ? { 200: reply } : { 204: z.undefined().describe('Done') }),
      default: problemSchema,
    },
  };
}

function fileFrom(body: unknown): Buffer {
  if (Buffer.isBuffer(body)) return body;
  throw new ApiError(415, `Send the file as ${FILE_TYPE}.`);
}

export function routeOn(api: FastifyInstance): Route {
  return (name, handler) => {
    const endpoint: Endpoint = contract[name];
    const [method, url] = name.split(' ');
    api.route({
      method,
      url,
      schema: schemaOf(endpoint),
      config: { access: endpoint.access },
      bodyLimit: endpoint.uploadLimit,
      async handler(request, reply) {
        const { params, query, body, viewer } = request;
        const file = endpoint.uploadLimit ? fileFrom(body) : undefined;
        // Fastify has checked each part against the very schemas that Call is derived from.
        const call: unknown = { params, query, body, file, viewer, request, reply };
        const answer: unknown = await handler(call as Call<typeof name>);
        if (!endpoint.reply) return reply.code(204).send();
        if (!(answer instanceof RawJson)) return answer;
        return reply.type('application/json; charset=utf-8').send(answer.payload);
      },
    });
  };
}
