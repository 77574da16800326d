import * as fc from 'fast-check';

import { buildRequest } from '~test/report/reportFixtures';
import { useTestBackend } from '~test/server/useTestBackend';

const startBackend = useTestBackend();

const REQUEST = buildRequest({ hiddenMetrics: ['balance'] });
const FUZZ_PARAMETERS = { seed: 5, numRuns: 400 };

type JsonObject = Record<string, unknown>;

/** Returns a copy of REQUEST with `value` at a dotted path. Undefined removes the field. */
function replaceField(path: string, value: unknown): JsonObject {
  const body = JSON.parse(JSON.stringify(REQUEST));
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], body);
  parent[keys[keys.length - 1]] = value;
  return body;
}

function listPaths(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listPaths(child).map((path) => `${key}.${path}`),
  ]);
}

describe('POST /reports validation', () => {
  it.each([
    ['shotTypeId', 'lob'],
    ['shotTypeId', undefined],
    ['angle', 'above'],
    ['trimLengthMs', 999],
    ['trimLengthMs', 20_001],
    ['trimLengthMs', '4000'],
    ['readings', REQUEST.readings.slice(1)],
    ['readings', Array(7).fill(REQUEST.readings[0])],
    ['readings', [...REQUEST.readings.slice(1), []]],
    ['readings.0.metric', 'grip'],
    ['readings.0.visible', 'true'],
    ['readings.0.value', '1'],
    ['readings.0.note', 7],
    ['hidden', null],
    ['hidden.0.metric', 'grip'],
    ['hidden.0.reason', 'a'.repeat(501)],
    ['jointSummary', []],
    ['jointSummary.hittingHand', 'both'],
    ['jointSummary.isTwoHanded', 1],
    ['jointSummary.measurements', null],
    ['jointSummary.measurements.wristHeightAtFinish', '0.4'],
    ['jointSummary.measurements.wristHeightAtFinish', undefined],
  ])('answers 400 and names an invalid %s (case %#)', async (path, value) => {
    const { postReport } = await startBackend();

    const response = await postReport(replaceField(path, value));

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: [expect.stringContaining(path)],
    });
  });

  it.each(['', 'readings.0.', 'hidden.0.', 'jointSummary.', 'jointSummary.measurements.'])(
    'answers 400 and names the unknown field %svideoUri',
    async (prefix) => {
      const { postReport } = await startBackend();

      const response = await postReport(replaceField(`${prefix}videoUri`, 'clip.mp4'));

      expect(response.body).toMatchObject({
        statusCode: 400,
        message: [`${prefix}property videoUri should not exist`],
      });
    }
  );

  it('rejects a number that overflows to Infinity', async () => {
    const { postReport } = await startBackend();
    const body = JSON.stringify(REQUEST).replace('"value":null', '"value":1e999');

    expect((await postReport(body)).status).toBe(400);
  });

  it('does not call the model for an invalid request', async () => {
    const { postReport, model } = await startBackend();

    await postReport(replaceField('angle', 'above'));

    expect(model.calls).toEqual([]);
  });
});

describe('POST /reports fuzz', () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '100000' };
  const inheritedKey = fc.constantFrom('constructor', '__proto__', 'toString', 'then', 'length');
  const jsonValue = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.dictionary(inheritedKey, fc.jsonValue({ maxDepth: 1 })),
    fc.double()
  );

  it('answers 200 or 400 when any field has any value', async () => {
    const { postReport } = await startBackend(environment);
    const containerPaths = ['readings.0', 'hidden.0', 'jointSummary'];
    const path = fc.oneof(
      fc.constantFrom(...listPaths(REQUEST)),
      fc.tuple(fc.constantFrom(...containerPaths), inheritedKey).map((keys) => keys.join('.')),
      inheritedKey
    );

    const property = fc.asyncProperty(path, jsonValue, async (fieldPath, value) => {
      expect([200, 400]).toContain((await postReport(replaceField(fieldPath, value))).status);
    });

    await fc.assert(property, FUZZ_PARAMETERS);
  });

  it('answers 400 to any other body', async () => {
    const { postReport } = await startBackend(environment);
    const body = fc.oneof(
      jsonValue.map((value) => JSON.stringify(value)),
      fc.string({ unit: 'binary' })
    );

    const property = fc.asyncProperty(body, async (text) => {
      expect((await postReport(text)).status).toBe(400);
    });

    await fc.assert(property, FUZZ_PARAMETERS);
  });
});
