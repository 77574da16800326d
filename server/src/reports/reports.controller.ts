import { Body, Controller, HttpCode, HttpStatus, Post, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { ServerResponse } from 'node:http';

import { ReportRequestDto } from './dto/input/reportRequest.dto';
import type { ReportDto } from './dto/output/report.dto';
import { ReportsService } from './reports.service';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reportsService: ReportsService) {}

  // Not Nest's default of 201: the server stores nothing.
  @Post()
  @HttpCode(HttpStatus.OK)
  writeReport(
    @Body() request: ReportRequestDto,
    @Res({ passthrough: true }) reply: FastifyReply
  ): Promise<ReportDto> {
    return this.reportsService.writeReport(request, createDisconnectSignal(reply.raw));
  }
}

/** Aborts when the client disconnects before its response, which frees the model for others. */
function createDisconnectSignal(response: ServerResponse): AbortSignal {
  const abortController = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) {
      abortController.abort();
    }
  });
  return abortController.signal;
}
