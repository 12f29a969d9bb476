import { HttpException, HttpStatus, Injectable } from '@nestjs/common';
import { ApiError, FILE_EXTENSIONS } from '@ovoo/core';
import contentDisposition from 'content-disposition';
import type { Response } from 'express';
import { assertOwnedRecord } from '../common/record-access';
import { ServiceUnavailableError } from '../common/service-unavailable.error';
import { DatabaseService } from '../database/database.service';
import { MediaStorageService } from './media-storage.service';
import { MediaRepository, type LiveMedia } from './media.repository';

type SendError = NodeJS.ErrnoException & { status?: number };

const CLIENT_ERROR_STATUSES: number[] = [
  HttpStatus.PRECONDITION_FAILED,
  HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
];

function formatContentDisposition({ id, title, mimeType }: LiveMedia): string {
  const fileName = `${(title ?? id).replace(/[\p{Cc}/\\]+/gu, ' ')}.${FILE_EXTENSIONS[mimeType]}`;
  // The default fallback keeps Latin-1 characters, which Node encodes inconsistently in headers.
  return contentDisposition(fileName, { fallback: fileName.replace(/[^ -~]/gu, '_') });
}

function hasSentLastByte(response: Response, bytes: number): boolean {
  const isLastRange = response.get('Content-Range')?.endsWith(`-${bytes - 1}/${bytes}`);
  return response.req.method === 'GET' && (isLastRange ?? response.statusCode === 200);
}

@Injectable()
export class MediaDownloadService {
  constructor(
    private readonly database: DatabaseService,
    private readonly media: MediaRepository,
    private readonly storage: MediaStorageService,
  ) {}

  async sendMedia(userId: string, id: string, response: Response): Promise<void> {
    const media = await this.getLiveMedia(userId, id);
    const error = await this.sendFile(media, response);
    if (!error) {
      const isUnread = media.kind === 'document' && media.firstDownloadedAt === null;
      if (isUnread && hasSentLastByte(response, media.bytes)) {
        await this.media.recordDownload(this.database, id);
      }
      return;
    }
    if (error.code === 'ECONNABORTED') return;
    if (!response.headersSent) response.removeHeader('Content-Disposition');
    if (error.status && CLIENT_ERROR_STATUSES.includes(error.status)) {
      throw new HttpException(error.message, error.status);
    }
    // A concurrent deletion is a 404. A live row without a readable file is a storage failure.
    await this.getLiveMedia(userId, id);
    throw new ServiceUnavailableError('media directory', error);
  }

  private async getLiveMedia(userId: string, id: string): Promise<LiveMedia> {
    const media = await this.media.findMedia(this.database, id);
    assertOwnedRecord(userId, 'remoteId', id, media);
    if (media.deleted)
      throw new ApiError('record_not_found', 'remoteId: The file is deleted', [id]);
    return media;
  }

  private sendFile(media: LiveMedia, response: Response): Promise<SendError | undefined> {
    const headers = {
      'Content-Type': media.mimeType,
      'Content-Disposition': formatContentDisposition(media),
    };
    return new Promise(resolve => {
      response.sendFile(media.filePath, { root: this.storage.rootDirectory, headers }, resolve);
    });
  }
}
