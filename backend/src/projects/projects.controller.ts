import { Body, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { User } from '@ovoo/core';
import { CurrentUser } from '../auth/auth.decorators';
import { ApiController } from '../common/api-controller.decorator';
import { ProjectBatchDto, ProjectListDto } from './dto/projects.dto';
import { ProjectsService } from './projects.service';

@ApiController()
export class ProjectsController {
  constructor(private readonly projects: ProjectsService) {}

  @Post('sync/projects')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Merge a batch of projects and return the stored versions' })
  @ApiOkResponse({ type: ProjectBatchDto })
  async syncProjects(
    @CurrentUser() user: User,
    @Body() batch: ProjectBatchDto,
  ): Promise<ProjectBatchDto> {
    return { projects: await this.projects.syncProjects(user.id, batch.projects) };
  }

  @Get('projects')
  @ApiOperation({ summary: "List the user's projects, tombstones included" })
  @ApiOkResponse({ type: ProjectListDto })
  async listProjects(@CurrentUser() user: User): Promise<ProjectListDto> {
    return { projects: await this.projects.listProjects(user.id) };
  }
}
