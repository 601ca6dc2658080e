import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ModelRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: { model: string; stream: boolean; messages: { role: string; content: unknown }[] };
}

export interface ModelReply {
  response: ServerResponse;
  sendChunk(chunk: object): void;
  sendToken(text: string): void;
  sendFinish(finishReason?: string): void;
  sendHttpError(statusCode: number): void;
}

export interface LoopbackModel {
  baseUrl: string;
  close(): Promise<void>;
}

const CONNECTION_BACKLOG = 2048;

/** Starts a server on a loopback port that speaks the streaming Chat Completions protocol as `handleRequest` directs. */
export async function startLoopbackModel(
  handleRequest: (reply: ModelReply, request: ModelRequest) => unknown,
): Promise<LoopbackModel> {
  const server = createServer((request, response) => {
    json(request).then(
      (body) =>
        handleRequest(createReply(response), {
          path: request.url,
          headers: request.headers,
          body: body as ModelRequest['body'],
        }),
      () => response.destroy(),
    );
  });
  await once(server.listen({ host: '127.0.0.1', port: 0, backlog: CONNECTION_BACKLOG }), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function createReply(response: ServerResponse): ModelReply {
  response.setHeader('content-type', 'text/event-stream');

  function sendChunk(chunk: object): void {
    response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  }
  function sendChoice(delta: object, finishReason: string | null): void {
    sendChunk({
      id: 'chatcmpl-loopback',
      object: 'chat.completion.chunk',
      created: 0,
      model: 'loopback',
      choices: [{ index: 0, delta, finish_reason: finishReason }],
    });
  }

  return {
    response,
    sendChunk,
    sendToken: (text) => sendChoice({ role: 'assistant', content: text }, null),
    sendFinish(finishReason = 'stop') {
      sendChoice({}, finishReason);
      response.end('data: [DONE]\n\n');
    },
    sendHttpError(statusCode) {
      response.writeHead(statusCode, { 'content-type': 'application/json' });
      response.end(JSON.stringify({ error: { message: `Loopback error ${statusCode}`, type: 'api_error' } }));
    },
  };
}
