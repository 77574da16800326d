import { Body, Controller, HttpCode, HttpStatus, Post, Res } from '@nestjs/common';
import type { Response } from 'express';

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
    @Res({ passthrough: true }) response: Response
  ): Promise<ReportDto> {
    return this.reportsService.writeReport(request, createDisconnectSignal(response));
  }
}

/** Aborts when the client disconnects before its response, which frees the model for others. */
function createDisconnectSignal(response: Response): AbortSignal {
  const abortController = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) {
      abortController.abort();
    }
  });
  return abortController.signal;
}
