import { Body, Get, Param, Post, Query, Render, Res } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { handleFormError, parseForm } from '../../pages/forms';
import type { Administrator } from '../administrators/administrators.repository';
import { ConsoleController, CurrentAdministrator } from '../console.decorators';
import { IdParametersDto, pageNumberSchema } from '../query.schemas';
import { redirectAfterAction } from '../redirect-after-action';
import { DeletionReviewsRepository } from './deletion-reviews.repository';
import { DeletionReviewsService } from './deletion-reviews.service';

const completionFormSchema = z.object({
  confirmed: z.literal('on'),
  eraseAccount: z.stringbool().catch(false),
});

@ConsoleController('admin/deletion-requests')
export class DeletionReviewsController {
  constructor(
    private readonly reviews: DeletionReviewsService,
    private readonly repository: DeletionReviewsRepository,
  ) {}

  @Get()
  @Render('console/deletion-requests')
  async listRequests(@Query('page') pageNumber: unknown): Promise<object> {
    return { page: await this.repository.listRequests(pageNumberSchema.parse(pageNumber)) };
  }

  @Get(':id')
  @Render('console/deletion-request')
  showRequest(@Param() { id }: IdParametersDto): Promise<object> {
    return this.reviews.getReview(id);
  }

  @Post(':id')
  async completeRequest(
    @CurrentAdministrator() administrator: Administrator,
    @Param() { id }: IdParametersDto,
    @Body() body: unknown,
    @Res() response: Response,
  ): Promise<void> {
    try {
      const form = parseForm(completionFormSchema, body);
      await this.reviews.completeRequest(administrator.id, id, form);
      const flashKey = form.eraseAccount ? 'accountErased' : 'deletionCompleted';
      await redirectAfterAction(response, '/admin/deletion-requests', flashKey);
    } catch (error) {
      response.render('console/deletion-request', {
        ...handleFormError(error, response),
        ...(await this.reviews.getReview(id)),
      });
    }
  }
}
