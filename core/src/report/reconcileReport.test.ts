import { buildReportDraft } from './buildReportDraft';
import { DRAFT_MODEL_VERSION, reconcileReport } from './reconcileReport';

import { buildRequestWithVerdicts, buildValidReport } from '~test/report/reportFixtures';

const REQUEST = buildRequestWithVerdicts({ dink_head_rise: 'present' });
const REPORT = buildValidReport(REQUEST);
const OTHER_ISSUES = [{ faultId: 'dink_fault_of_a_later_release', text: 'Something new.' }];

describe('reconcileReport', () => {
  it("keeps a report that has the phone's findings", () => {
    expect(reconcileReport(REPORT, REQUEST)).toEqual({ isValid: true, report: REPORT });
  });

  it("replaces a report that has other findings by the phone's draft", () => {
    expect(reconcileReport({ ...REPORT, issues: OTHER_ISSUES }, REQUEST)).toEqual({
      isValid: true,
      report: { ...buildReportDraft(REQUEST), modelVersion: DRAFT_MODEL_VERSION },
    });
  });

  it('rejects a banned phrase whatever the findings', () => {
    const body = { ...REPORT, issues: OTHER_ISSUES, drill: 'Add topspin.' };

    expect(reconcileReport(body, REQUEST)).toEqual({ isValid: false, violation: 'banned_phrase' });
  });

  it('rejects a body that is not a report', () => {
    expect(reconcileReport('<html>', REQUEST)).toEqual({ isValid: false, violation: 'schema' });
  });
});
