import { ValidationPipe, type LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';

import { AppModule } from './app.module';
import type { Config } from './config/config';
import { BodyParserErrorFilter } from './shared/bodyParserError.filter';
import { NestingDepthPipe } from './shared/nestingDepth.pipe';

/** A real request is about 2 kB, and one with every note at its maximum length under 10 kB. */
const BODY_LIMIT = '16kb';
const RATE_LIMIT_WINDOW_MS = 60_000;

export async function createApp(
  config: Config,
  logger: LoggerService
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(config), {
    logger,
    bodyParser: false,
  });

  app.set('trust proxy', config.trustedProxies);
  // No response is cacheable, so hashing each one would be wasted work.
  app.set('etag', false);
  app.use(helmet());
  if (config.corsOrigins.length > 0) {
    app.enableCors({ origin: config.corsOrigins, methods: ['GET', 'POST'] });
  }

  // Before the body parser, so that malformed and oversized requests count too.
  app.use(
    '/reports',
    rateLimit({
      windowMs: RATE_LIMIT_WINDOW_MS,
      limit: config.rateLimitPerMinute,
      message: { statusCode: 429, message: 'Too many requests from this address' },
      // These checks log header values, which the caller chooses.
      validate: false,
    })
  );
  app.useBodyParser('json', { limit: BODY_LIMIT, inflate: false });

  app.useGlobalFilters(new BodyParserErrorFilter(app.getHttpAdapter()));
  app.useGlobalPipes(
    new NestingDepthPipe(),
    new ValidationPipe({
      transform: true,
      whitelist: true,
      forbidNonWhitelisted: true,
      stopAtFirstError: true,
    })
  );
  return app;
}
