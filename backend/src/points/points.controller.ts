import { Body, Get, Header, HttpCode, HttpStatus, Param, Post, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { User } from '@ovoo/core';
import { CurrentUser } from '../auth/auth.decorators';
import { ApiController } from '../common/api-controller.decorator';
import { ProjectPathDto } from '../projects/dto/projects.dto';
import {
  PointBatchDto,
  PointBatchResultDto,
  PointPageDto,
  PointPageQueryDto,
} from './dto/points.dto';
import { PointsService } from './points.service';

@ApiController()
export class PointsController {
  constructor(private readonly points: PointsService) {}

  @Post('sync/points')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Store a batch of track points; the body may be gzip-encoded' })
  @ApiOkResponse({ type: PointBatchResultDto })
  async syncPoints(
    @CurrentUser() user: User,
    @Body() batch: PointBatchDto,
  ): Promise<PointBatchResultDto> {
    return { insertedCount: await this.points.syncPoints(user.id, batch.points) };
  }

  @Get('projects/:id/points')
  @Header('Content-Type', 'application/json')
  @ApiOperation({ summary: "Get a page of a project's track points, in id order" })
  @ApiOkResponse({ type: PointPageDto })
  getPointPage(
    @CurrentUser() user: User,
    @Param() path: ProjectPathDto,
    @Query() query: PointPageQueryDto,
  ): Promise<string> {
    return this.points.getPageJson(user.id, path.id, query.cursor || null);
  }
}
