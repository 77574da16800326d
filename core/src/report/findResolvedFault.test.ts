import { findResolvedFault } from './findResolvedFault';
import type { ReportRequest } from './types';

import { buildMeasuredStroke, buildRequestWithVerdicts } from '~test/report/reportFixtures';

const PREVIOUS_FAULT_IDS = ['dink_long_backswing', 'dink_head_rise'];

function findResolvedFaultId(request: ReportRequest, faultIds = PREVIOUS_FAULT_IDS): string | null {
  return findResolvedFault(faultIds, buildMeasuredStroke(request))?.id ?? null;
}

describe('findResolvedFault', () => {
  const resolvedVerdicts = { dink_long_backswing: 'absent' } as const;

  it('returns the first previous issue when it is clearly absent', () => {
    const request = buildRequestWithVerdicts(resolvedVerdicts);

    expect(findResolvedFaultId(request)).toBe('dink_long_backswing');
  });

  it.each(['present', 'uncertain'] as const)('returns null when that issue is %s', (verdict) => {
    const request = buildRequestWithVerdicts({
      dink_long_backswing: verdict,
      dink_head_rise: 'absent',
    });

    expect(findResolvedFaultId(request)).toBeNull();
  });

  it("returns null when that issue's metric is hidden", () => {
    const request = buildRequestWithVerdicts(resolvedVerdicts, { hiddenMetrics: ['extension'] });

    expect(findResolvedFaultId(request)).toBeNull();
  });

  it('returns null for another shot', () => {
    const request = buildRequestWithVerdicts(resolvedVerdicts, { shotTypeId: 'volley' });

    expect(findResolvedFaultId(request)).toBeNull();
  });

  it('returns null when the previous report had no issue', () => {
    expect(findResolvedFaultId(buildRequestWithVerdicts(resolvedVerdicts), [])).toBeNull();
  });
});
