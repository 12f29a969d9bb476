import { Body, Get, Param, Post, UploadedFile } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { documentUploadSchema, type DocumentVersion, type User } from '@ovoo/core';
import { CurrentUser, Roles } from '../auth/auth.decorators';
import { ApiController } from '../common/api-controller.decorator';
import { AcceptUpload } from '../media/accept-upload.decorator';
import type { Upload } from '../media/media-storage.service';
import { ProjectPathDto } from '../projects/dto/projects.dto';
import { DocumentsService } from './documents.service';
import { DocumentDto, DocumentListDto, DocumentUploadDto } from './dto/documents.dto';

@ApiController()
export class DocumentsController {
  constructor(private readonly documents: DocumentsService) {}

  @Get('projects/:id/documents')
  @ApiOperation({ summary: "List a project's confirmation documents, tombstones included" })
  @ApiOkResponse({ type: DocumentListDto })
  async listDocuments(
    @CurrentUser() user: User,
    @Param() path: ProjectPathDto,
  ): Promise<DocumentListDto> {
    return { documents: await this.documents.listDocuments(user.id, path.id) };
  }

  @Post('projects/:id/documents')
  @Roles('staff')
  @AcceptUpload(documentUploadSchema)
  @ApiOperation({ summary: 'As staff, attach a confirmation document (PDF, JPEG or PNG)' })
  @ApiOkResponse({ type: DocumentDto, description: 'The document, or its tombstone.' })
  attachDocument(
    @CurrentUser() user: User,
    @Param() path: ProjectPathDto,
    @Body() fields: DocumentUploadDto,
    @UploadedFile() file: Upload | undefined,
  ): Promise<DocumentVersion> {
    return this.documents.attachDocument(user.id, path.id, fields, file);
  }
}
