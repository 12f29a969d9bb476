import { promisify } from 'node:util';
import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { ApiError, MAX_FILE_BYTES } from '@ovoo/core';
import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import { lastValueFrom, of, type Observable } from 'rxjs';
import { ServiceUnavailableError } from '../common/service-unavailable.error';
import { FileCleanupService } from './file-cleanup.service';
import { flushPath } from './file-system';
import { MediaStorageService } from './media-storage.service';

const LIMITS = {
  fileSize: MAX_FILE_BYTES,
  files: 1,
  fieldSize: 32 * 1024,
  fieldNestingDepth: 1,
  fieldArrayIndexLimit: 32,
  parts: 32,
};
const MAX_FORM_BYTES = MAX_FILE_BYTES + LIMITS.parts * LIMITS.fieldSize;

function createSizeError(): ApiError {
  return new ApiError('payload_too_large', `file: Must be at most ${MAX_FILE_BYTES} bytes`);
}

function convertUploadError(error: NodeJS.ErrnoException): ApiError {
  if (error.code === 'LIMIT_FILE_SIZE') return createSizeError();
  if (error.syscall === 'open' || error.syscall === 'write') {
    return new ServiceUnavailableError('media directory', error);
  }
  const field = error instanceof MulterError ? error.field : undefined;
  return new ApiError('validation_failed', `${field ?? 'body'}: ${error.message}`);
}

/** Streams the multipart field `file` to disk, and removes it unless the handler stores it. */
@Injectable()
export class UploadInterceptor implements NestInterceptor {
  private readonly parseForm: (request: Request, response: Response) => Promise<void>;

  constructor(
    storage: MediaStorageService,
    private readonly fileCleanup: FileCleanupService,
  ) {
    this.parseForm = promisify(
      multer({
        storage: diskStorage({
          destination: (_request, _file, callback) => callback(null, storage.incomingDirectory),
        }),
        limits: LIMITS,
        defParamCharset: 'utf8',
      }).single('file'),
    );
  }

  async intercept(
    context: ExecutionContext,
    next: CallHandler<unknown>,
  ): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<Request>();
    if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw createSizeError();
    await this.parseForm(request, context.switchToHttp().getResponse()).catch((error: Error) => {
      throw convertUploadError(error);
    });
    const { file } = request;
    try {
      // Flushed before the handler's transaction, so no lock is held while the device writes.
      if (file) await flushPath(file.path);
      return of(await lastValueFrom(next.handle()));
    } finally {
      if (file) await this.fileCleanup.releaseUpload(file);
    }
  }
}
