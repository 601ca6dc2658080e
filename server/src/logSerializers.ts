import type { FastifyError, FastifyRequest } from 'fastify';

/**
 * Logs carry no user content or secrets. A URL can hold an invite code and an error message can
 * quote input, so a request is logged by its route pattern and an error by its code and stack frames.
 */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error: FastifyError) => ({
    type: error.constructor.name,
    message: String(error.code ?? error.name),
    stack: getStackFrames(error),
  }),
} satisfies Record<string, (value: never) => object>;

function getStackFrames(error: Error): string {
  const messageLineCount = error.message.split('\n').length;
  return (error.stack ?? '').split('\n').slice(messageLineCount).join('\n');
}
