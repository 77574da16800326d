import { Catch, HttpException, HttpStatus, type ArgumentsHost } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import { isHttpError } from 'http-errors';

/**
 * Nest logs every error that is not an HttpException, and body-parser's errors quote the request.
 * This filter answers them without logging.
 */
@Catch()
export class BodyParserErrorFilter extends BaseExceptionFilter {
  override catch(exception: unknown, host: ArgumentsHost): void {
    if (isHttpError(exception) && exception.status < HttpStatus.INTERNAL_SERVER_ERROR) {
      super.catch(new HttpException(exception.message, exception.status), host);
    } else {
      super.catch(exception, host);
    }
  }
}
