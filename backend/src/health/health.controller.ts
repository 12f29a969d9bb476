import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiServiceUnavailableResponse } from '@nestjs/swagger';
import { Public } from '../auth/auth.decorators';
import { HealthService } from './health.service';

@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  @Public()
  @ApiOkResponse({ description: 'PostgreSQL answers and the media directory is writable.' })
  @ApiServiceUnavailableResponse({ description: 'PostgreSQL or the media directory failed.' })
  async checkHealth(): Promise<{ status: 'ok' }> {
    await this.health.checkDependencies();
    return { status: 'ok' };
  }
}
