import rateLimit from '@fastify/rate-limit';
import { HttpException, HttpStatus, ValidationPipe, type LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import helmet from 'helmet';

import { AppModule } from './app.module';
import type { Config } from './config/config';
import { BodyParserErrorFilter } from './shared/bodyParserError.filter';
import { configureBodyParsing } from './shared/configureBodyParsing';
import { NestingDepthPipe } from './shared/nestingDepth.pipe';

/** A real request is about 2 kB, and one with every note at its maximum length under 10 kB. */
const BODY_LIMIT_BYTES = 16 * 1024;
/** Node's default. An idle connection can delay shutdown this long, and Fastify's default is 72 s. */
const KEEP_ALIVE_TIMEOUT_MS = 5_000;
/** Time to receive a request. The app gives up after 30 s, and Fastify's default is no limit. */
const REQUEST_TIMEOUT_MS = 60_000;
const RATE_LIMIT_WINDOW_MS = 60_000;
/** Clients that the limiter tracks. Past this count it forgets the least recent one. */
const RATE_LIMIT_CLIENT_COUNT = 100_000;
/** One home connection usually holds a whole /56 subnet. */
const IPV6_CLIENT_PREFIX_LENGTH = 56;

export async function createApp(
  config: Config,
  logger: LoggerService
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    trustProxy: config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // During shutdown, a request on an open connection is answered and is that connection's last.
    return503OnClosing: false,
    // The server has no Nest middleware, so it needs no Express compatibility layer.
    skipMiddie: true,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(config),
    adapter,
    { logger, bodyParser: false }
  );
  const fastify = app.getHttpAdapter().getInstance();

  // Not @fastify/helmet, which builds the middleware again for each request.
  const setSecurityHeaders = helmet();
  fastify.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  if (config.corsOrigins.length > 0) {
    app.enableCors({ origin: config.corsOrigins, methods: ['GET', 'POST'] });
  }

  // It runs before the body is parsed, so malformed and oversized requests count too.
  await app.register(rateLimit, {
    timeWindow: RATE_LIMIT_WINDOW_MS,
    max: config.rateLimitPerMinute,
    cache: RATE_LIMIT_CLIENT_COUNT,
    ipv6Subnet: IPV6_CLIENT_PREFIX_LENGTH,
    errorResponseBuilder: () =>
      new HttpException('Too many requests from this address', HttpStatus.TOO_MANY_REQUESTS),
  });
  configureBodyParsing(fastify);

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
