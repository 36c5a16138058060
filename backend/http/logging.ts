/** Logs hold no URL, header, body, client address or error message: each can contain a token, id, position or query. */
import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: 'error' | 'warn' | 'info';
  /** The default is standard output. */
  stream?: { write(line: string): void };
}

class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) };
    request.log.info(fields, 'request completed');
  }
}

function serializeRequest({ method, routeOptions }: FastifyRequest) {
  return { method, route: routeOptions.url };
}

function serializeError(error: Error & { code?: string }) {
  const stackFrames = error.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? [];
  return { type: error.constructor.name, message: error.code ?? '', stack: stackFrames.join('\n') };
}

export function createLogOptions(options: LogOptions): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { ...options, serializers: { req: serializeRequest, err: serializeError } },
    logController: new SingleLineLogController(),
  };
}
