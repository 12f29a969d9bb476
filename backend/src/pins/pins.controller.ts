import { Body, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { User } from '@ovoo/core';
import { CurrentUser } from '../auth/auth.decorators';
import { ApiController } from '../common/api-controller.decorator';
import { ProjectPathDto } from '../projects/dto/projects.dto';
import { PinBatchDto, PinListDto } from './dto/pins.dto';
import { PinsService } from './pins.service';

@ApiController()
export class PinsController {
  constructor(private readonly pins: PinsService) {}

  @Post('sync/pins')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Merge a batch of pins and return the stored versions' })
  @ApiOkResponse({ type: PinBatchDto })
  async syncPins(@CurrentUser() user: User, @Body() batch: PinBatchDto): Promise<PinBatchDto> {
    return { pins: await this.pins.syncPins(user.id, batch.pins) };
  }

  @Get('projects/:id/pins')
  @ApiOperation({ summary: "List a project's pins and photos, tombstones included" })
  @ApiOkResponse({ type: PinListDto })
  listPins(@CurrentUser() user: User, @Param() path: ProjectPathDto): Promise<PinListDto> {
    return this.pins.listPins(user.id, path.id);
  }
}
