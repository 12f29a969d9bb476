import { Body, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { User } from '@ovoo/core';
import { CurrentUser } from '../auth/auth.decorators';
import { ApiController } from '../common/api-controller.decorator';
import { DeletionRequestsService } from './deletion-requests.service';
import {
  DeletionRequestDto,
  DeletionRequestListDto,
  NewDeletionRequestDto,
} from './dto/deletion-requests.dto';

@ApiController()
export class DeletionRequestsController {
  constructor(private readonly requests: DeletionRequestsService) {}

  @Post('deletion-requests')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Ask an administrator to erase the listed projects' })
  @ApiOkResponse({ type: DeletionRequestDto })
  createRequest(
    @CurrentUser() user: User,
    @Body() request: NewDeletionRequestDto,
  ): Promise<DeletionRequestDto> {
    return this.requests.createRequest(user.id, request);
  }

  @Get('deletion-requests')
  @ApiOperation({ summary: "List the user's deletion requests with their status" })
  @ApiOkResponse({ type: DeletionRequestListDto })
  async listRequests(@CurrentUser() user: User): Promise<DeletionRequestListDto> {
    return { deletionRequests: await this.requests.listRequests(user.id) };
  }
}
