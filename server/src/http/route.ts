import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Context } from '../context.js';
import type { Creation } from '../utils/idempotency.js';
import { authorizeRequest, type Access, type UserByAccess } from './access.js';
import { ApiError } from './api-error.js';

/** Response schemas by status. `null` is a response without a JSON body. */
type ResponseSchemas = Record<number, z.ZodType | null>;

type Reply<Responses extends ResponseSchemas> = {
  [Status in keyof Responses]: Responses[Status] extends z.ZodType
    ? { status: Status; body: z.input<Responses[Status]> }
    : { status: Status; body?: undefined };
}[keyof Responses];

interface Contract<Level extends Access, Params, Query, Body, Responses> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax, such as `/pins/{id}`. */
  path: string;
  access: Level;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  responses: Responses;
  /** Replaces parts of the generated OpenAPI entry, for content that is not JSON. */
  openApi?: Partial<RouteConfig>;
}

interface Input<Level extends Access, Params, Query, Body> {
  context: Context;
  user: UserByAccess[Level];
  params: Params;
  query: Query;
  body: Body;
  request: Request;
}

export interface Route extends Contract<Access, unknown, unknown, unknown, ResponseSchemas> {
  handleRequest(context: Context, request: Request, response: Response): Promise<void>;
}

function parseInput<Output>(schema: z.ZodType<Output> | undefined, value: unknown): Output {
  // A route without a schema for this part infers `unknown` for it.
  if (!schema) return undefined as Output;
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fields = result.error.issues.map((issue) => issue.path.join('.'));
  throw new ApiError('validation_failed', z.prettifyError(result.error), { fields });
}

/** Defines a route whose handler writes the response itself: a stream, a file or cached bytes. */
export function defineRawRoute<Level extends Access, Params, Query, Body>(
  contract: Contract<Level, Params, Query, Body, ResponseSchemas>,
  handle: (input: Input<Level, Params, Query, Body>, response: Response) => Promise<void> | void,
): Route {
  return {
    ...contract,
    async handleRequest(context, request, response) {
      const user = (await authorizeRequest(
        context,
        request,
        contract.access,
      )) as UserByAccess[Level];
      const params = parseInput<Params>(contract.params, request.params);
      const query = parseInput<Query>(contract.query, request.query);
      const body = parseInput(contract.body, request.body ?? {});
      await handle({ context, user, params, query, body, request }, response);
    },
  };
}

/** Defines a JSON route. Fields that the response schema does not list are stripped. */
export function defineRoute<
  Level extends Access,
  Params,
  Query,
  Body,
  Responses extends ResponseSchemas,
>(
  contract: Contract<Level, Params, Query, Body, Responses>,
  handle: (
    input: Input<Level, Params, Query, Body>,
  ) => Promise<Reply<NoInfer<Responses>>> | Reply<NoInfer<Responses>>,
): Route {
  return defineRawRoute(contract, async (input, response) => {
    const reply = await handle(input);
    const status = Number(reply.status);
    const schema = contract.responses[status];
    response.status(status).set('Cache-Control', 'no-store');
    if (schema) response.json(schema.parse(reply.body));
    else response.end();
  });
}

export function toCreationReply<Resource>({ resource, isReplay }: Creation<Resource>): {
  status: 200 | 201;
  body: Resource;
} {
  return { status: isReplay ? 200 : 201, body: resource };
}
