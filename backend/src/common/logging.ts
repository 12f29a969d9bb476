// Log entries are built from an allowlist of fields. URLs, headers, bodies and error messages are
// never logged, because each can contain a token, a coordinate or a memo.
import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

const ERROR_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'routine'];

function serializeError(error: unknown): object {
  if (typeof error !== 'object' || error === null) return { type: typeof error };
  const { stack = '', message = '', cause } = error as Partial<Error>;
  return {
    type: error.constructor?.name,
    ...Object.fromEntries(Object.entries(error).filter(([name]) => ERROR_FIELDS.includes(name))),
    stack: stack.replace(message, '').match(/(?<=^ +at ).+/gm),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
      hooks: {
        // Without a message, pino would copy the error's message into the entry.
        logMethod([entry, message, ...parameters], log) {
          if (typeof entry === 'string') log.call(this, entry);
          else log.call(this, entry, message ?? '', ...parameters);
        },
      },
    },
    destination,
  );
}

function describeRequest(request: Request, response: Response, entry: object): object {
  const { route, user } = request as { route?: { path: string }; user?: { id?: string } };
  return {
    ...entry,
    method: request.method,
    route: route?.path,
    userId: user?.id,
    statusCode: response.headersSent ? response.statusCode : undefined,
    errorCode: response.locals.errorCode as string | undefined,
  };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: { req: () => undefined, res: () => undefined, err: serializeError },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, entry: object) =>
      describeRequest(request, response, entry),
  });
}
