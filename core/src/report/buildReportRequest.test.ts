import { buildReportRequest } from './buildReportRequest';

import { buildMeasuredStroke, buildRequest } from '~test/report/reportFixtures';

const EXPECTED_REQUEST = buildRequest({
  measurements: { kneeFlexionAtContactDeg: 31 },
  hiddenMetrics: ['balance'],
});

describe('buildReportRequest', () => {
  it('holds the setup, the readings and the measurements, and nothing else', () => {
    const { request, stroke } = buildMeasuredStroke(EXPECTED_REQUEST);

    expect(buildReportRequest(request, stroke)).toStrictEqual(EXPECTED_REQUEST);
  });

  it('drops a field that a stored reading has gained', () => {
    const { request, stroke } = buildMeasuredStroke(EXPECTED_REQUEST);
    const readings = stroke.readings.map((reading) => ({ ...reading, analysisId: 'a1' }));

    expect(buildReportRequest(request, { ...stroke, readings })).toStrictEqual(EXPECTED_REQUEST);
  });

  it('rounds the trim length to whole milliseconds', () => {
    const { request, stroke } = buildMeasuredStroke(EXPECTED_REQUEST);
    const window = { startMs: 33.3, endMs: 2033.4 };

    expect(buildReportRequest({ ...request, window }, stroke).trimLengthMs).toBe(2000);
  });
});
