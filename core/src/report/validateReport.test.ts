import type { ReportRequest, WrittenReport } from './types';
import { MAX_TEXT_LENGTH, validateReport, type ReportViolation } from './validateReport';

import {
  buildRequest,
  buildRequestWithVerdicts,
  buildValidReport,
} from '~test/report/reportFixtures';

const REQUEST = buildRequestWithVerdicts({
  dink_long_backswing: 'present',
  dink_head_rise: 'present',
});
const REPORT = buildValidReport(REQUEST);
const [FIRST_ISSUE, SECOND_ISSUE] = REPORT.issues;

function getViolation(
  overrides: Partial<Record<keyof WrittenReport, unknown>>,
  request: ReportRequest = REQUEST
): ReportViolation | null {
  const validation = validateReport({ ...buildValidReport(request), ...overrides }, request);
  return validation.isValid ? null : validation.violation;
}

describe('validateReport', () => {
  it('returns a valid report', () => {
    expect(validateReport(REPORT, REQUEST)).toEqual({ isValid: true, report: REPORT });
  });

  it('drops a field that a later server release adds', () => {
    expect(validateReport({ ...REPORT, language: 'en' }, REQUEST)).toEqual({
      isValid: true,
      report: REPORT,
    });
  });

  it.each([['<html>Sign in to Wi-Fi</html>'], [null], [undefined], [[]], [{}]])(
    'rejects the body %p',
    (body) => {
      expect(validateReport(body, REQUEST)).toEqual({ isValid: false, violation: 'schema' });
    }
  );

  it.each([
    ['no working item', { working: [] }],
    ['four working items', { working: ['a', 'b', 'c', 'd'] }],
    ['four issues', { issues: Array(4).fill(FIRST_ISSUE) }],
    ['no fix step', { fixSteps: [] }],
    ['four fix steps', { fixSteps: ['a', 'b', 'c', 'd'] }],
    ['a blank drill', { drill: '  ' }],
    ['an overlong drill', { drill: 'a'.repeat(MAX_TEXT_LENGTH + 1) }],
    ['no modelVersion', { modelVersion: undefined }],
  ])('rejects %s', (_description, overrides) => {
    expect(getViolation(overrides)).toBe('schema');
  });

  it.each([
    ['working', { working: ['A 7/10.'] }],
    ['issues', { issues: [{ ...FIRST_ISSUE, text: 'A 7/10.' }, SECOND_ISSUE] }],
    ['fixSteps', { fixSteps: ['A 7/10.'] }],
    ['drill', { drill: 'A 7/10.' }],
  ])('rejects a banned phrase in %s', (_field, overrides) => {
    expect(getViolation(overrides)).toBe('banned_phrase');
  });

  describe('talk of shoulder turn', () => {
    const overrides = { working: ['Your shoulders turned well.'] };

    it('is accepted when the metric is visible', () => {
      expect(getViolation(overrides, buildRequest())).toBeNull();
    });

    it('is rejected when the hidden list has the metric', () => {
      const { hidden } = buildRequest({ hiddenMetrics: ['shoulder_turn'] });

      expect(getViolation(overrides, { ...buildRequest(), hidden })).toBe('hidden_metric');
    });

    it("is rejected when the metric's reading is not visible", () => {
      const { readings } = buildRequest({ hiddenMetrics: ['shoulder_turn'] });

      expect(getViolation(overrides, { ...buildRequest(), readings })).toBe('hidden_metric');
    });

    it('is rejected from behind', () => {
      expect(getViolation(overrides, buildRequest({ angle: 'behind' }))).toBe('hidden_metric');
    });
  });

  it.each([
    ['a dropped issue', [FIRST_ISSUE]],
    ['an added issue', [...REPORT.issues, { faultId: 'dink_late_contact', text: 'Too close.' }]],
    ['reordered issues', [SECOND_ISSUE, FIRST_ISSUE]],
    ['an issue without a faultId', [{ ...FIRST_ISSUE, faultId: null }, SECOND_ISSUE]],
  ])('rejects %s', (_description, issues) => {
    expect(getViolation({ issues })).toBe('findings_mismatch');
  });
});
