import { UnsupportedMediaTypeException } from '@nestjs/common';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const NON_UTF8_CHARSET_PATTERN = /;\s*charset=(?!"?utf-8\b)/i;

/** Makes uncompressed UTF-8 JSON the only body that reaches a controller. */
export function configureBodyParsing(fastify: FastifyInstance): void {
  fastify.addHook('preParsing', rejectUnsupportedEncoding);

  // Any other content type counts as no body, so validation answers 400 and names the fields.
  fastify.removeContentTypeParser('text/plain');
  fastify.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
}

/** Fastify ignores both headers and decodes every JSON body as UTF-8. */
async function rejectUnsupportedEncoding({ headers }: FastifyRequest): Promise<void> {
  const { 'content-encoding': encoding = 'identity', 'content-type': contentType = '' } = headers;
  if (encoding.toLowerCase() !== 'identity' || NON_UTF8_CHARSET_PATTERN.test(contentType)) {
    throw new UnsupportedMediaTypeException('The body must be uncompressed UTF-8');
  }
}
