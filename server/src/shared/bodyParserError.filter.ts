import { Catch, HttpException, HttpStatus, type ArgumentsHost } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import { z } from 'zod';

const clientErrorSchema = z.object({
  statusCode: z.number().lt(HttpStatus.INTERNAL_SERVER_ERROR),
  message: z.string(),
});

/**
 * Nest logs every error that is not an HttpException, such as the body parser's for an interrupted
 * upload. This filter answers a client's error without logging.
 */
@Catch()
export class BodyParserErrorFilter extends BaseExceptionFilter {
  override catch(exception: unknown, host: ArgumentsHost): void {
    const { success, data: error } = clientErrorSchema.safeParse(exception);
    super.catch(success ? new HttpException(error.message, error.statusCode) : exception, host);
  }
}
