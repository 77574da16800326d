import { Controller, Get } from '@nestjs/common';

@Controller('health')
export class HealthController {
  /** Does not call the model: restarting a replica would not bring the model back. */
  @Get()
  getHealth(): { status: 'ok' } {
    return { status: 'ok' };
  }
}
