import { BadRequestException, type PipeTransform } from '@nestjs/common';

/** A valid body has three levels. */
const MAX_NESTING_DEPTH = 8;

/**
 * Runs before ValidationPipe, which recurses without a bound: a body within the size limit can nest
 * thousands of arrays and overflow its stack.
 */
export class NestingDepthPipe implements PipeTransform {
  transform(body: unknown): unknown {
    for (const [field, value] of Object.entries(body ?? {})) {
      if (exceedsDepth(value, MAX_NESTING_DEPTH - 1)) {
        throw new BadRequestException([
          `${field} is nested deeper than ${MAX_NESTING_DEPTH} levels`,
        ]);
      }
    }
    return body;
  }
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}
