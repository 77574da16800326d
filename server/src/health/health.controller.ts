import { Controller, Get } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';

@Controller('health')
export class HealthController {
  /** Does not call the model: restarting a replica would not bring the model back. */
  @Get()
  @RouteConfig({ rateLimit: false })
  getHealth(): { status: 'ok' } {
    return { status: 'ok' };
  }
}
