import { ApiError, MAX_JSON_BYTES, OAUTH_REDIRECT_URI } from '@ovoo/core';
import compression from 'compression';
import cors from 'cors';
import express, { Router, type ErrorRequestHandler, type Express } from 'express';
import { MulterError } from 'multer';
import { setTimeout } from 'node:timers/promises';
import { createMediaRoutes } from './mediaRoutes';
import { createOAuthRoutes } from './oauthRoutes';
import { parseInput } from './parseInput';
import { createRecordRoutes } from './recordRoutes';
import { getUser, type ServerState } from './serverState';
import { switchesSchema, type FakeServerSwitches } from './switches';

export interface FakeApplicationOptions {
  /** Accepted in addition to the phone app's redirect URI. */
  redirectUris?: string[];
  corsOrigins?: string[];
}

/** The switches apply to every route that is registered after these. */
function createSwitchRoutes(switches: FakeServerSwitches): Router {
  return Router()
    .get('/dev/switches', (_request, response) => {
      response.json(switches);
    })
    .patch('/dev/switches', express.json(), (request, response) => {
      response.json(Object.assign(switches, parseInput(switchesSchema.partial(), request.body)));
    })
    .use(async (request, _response, next) => {
      if (switches.delayMs > 0) await setTimeout(switches.delayMs, undefined, { ref: false });
      if (switches.isOffline) request.socket.destroy();
      else next();
    });
}

function convertError(error: Error & { status?: number; code?: string }): ApiError {
  if (error instanceof ApiError) return error;
  const { status = 500, code, message } = error;
  if (status === 413 || code === 'LIMIT_FILE_SIZE')
    return new ApiError('payload_too_large', message);
  if (status === 415) return new ApiError('media_type_unsupported', message);
  const isInvalidInput = status < 500 || error instanceof MulterError;
  return new ApiError(isInvalidInput ? 'validation_failed' : 'internal_error', message);
}

const handleError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const body = convertError(error).toResponse();
  response.status(body.statusCode).json(body);
};

export function createFakeApplication(
  state: ServerState,
  { redirectUris = [], corsOrigins = [] }: FakeApplicationOptions,
): Express {
  return express()
    .use(cors({ origin: corsOrigins }), compression(), createSwitchRoutes(state.switches))
    .get('/health', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .use('/oauth', createOAuthRoutes(state.accounts, [OAUTH_REDIRECT_URI, ...redirectUris]))
    .use((request, _response, next) => {
      // Authentication errors take precedence over errors in the body.
      getUser(state, request);
      next();
    })
    .use(
      express.json({ limit: MAX_JSON_BYTES }),
      createRecordRoutes(state),
      createMediaRoutes(state),
    )
    .use(request => {
      throw new ApiError('record_not_found', `No route matches ${request.method} ${request.path}`);
    })
    .use(handleError);
}
