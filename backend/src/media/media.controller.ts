import { Body, Delete, Get, Param, Post, Query, Res, UploadedFile } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import { DOCUMENT_MIME_TYPES, photoUploadSchema, type User } from '@ovoo/core';
import type { Response } from 'express';
import { CurrentUser } from '../auth/auth.decorators';
import { ApiController } from '../common/api-controller.decorator';
import { AcceptUpload } from './accept-upload.decorator';
import {
  MediaDeletionResultDto,
  MediaParentDto,
  MediaPathDto,
  PhotoUploadDto,
  PhotoUploadResultDto,
} from './dto/media.dto';
import { MediaDownloadService } from './media-download.service';
import type { Upload } from './media-storage.service';
import { MediaService } from './media.service';

@ApiController()
export class MediaController {
  constructor(
    private readonly media: MediaService,
    private readonly downloads: MediaDownloadService,
  ) {}

  @Post('media')
  @AcceptUpload(photoUploadSchema)
  @ApiOperation({ summary: "Upload a pin's photo (JPEG)" })
  @ApiOkResponse({ type: PhotoUploadResultDto })
  async uploadPhoto(
    @CurrentUser() user: User,
    @Body() fields: PhotoUploadDto,
    @UploadedFile() file: Upload | undefined,
  ): Promise<PhotoUploadResultDto> {
    await this.media.addPhoto(user.id, fields, file);
    return { remoteId: fields.id };
  }

  @Get('media/:remoteId')
  @ApiOperation({ summary: 'Download a photo or document, whole or by Range' })
  @ApiProduces(...DOCUMENT_MIME_TYPES)
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  downloadMedia(
    @CurrentUser() user: User,
    @Param() path: MediaPathDto,
    @Res() response: Response,
  ): Promise<void> {
    return this.downloads.sendMedia(user.id, path.remoteId, response);
  }

  @Delete('media/:remoteId')
  @ApiOperation({ summary: 'Delete a photo or, as staff, a document' })
  @ApiOkResponse({ type: MediaDeletionResultDto })
  async deleteMedia(
    @CurrentUser() user: User,
    @Param() path: MediaPathDto,
    @Query() parent: MediaParentDto,
  ): Promise<MediaDeletionResultDto> {
    await this.media.deleteMedia(user, path.remoteId, parent);
    return {};
  }
}
