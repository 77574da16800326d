import * as fc from 'fast-check';

import { buildReportDraft } from './buildReportDraft';
import { validateReport } from './validateReport';
import { FAULTS, SHOT_TYPES, getFault, getFaultsForShot, getShotType } from '../catalog/catalog';
import { ANGLES, METRICS, SHOT_TYPE_IDS, type Metric } from '../catalog/types';

import {
  buildRequest,
  buildRequestWithVerdicts,
  buildValidReport,
  type Verdict,
} from '~test/report/reportFixtures';

const ALL_HIDDEN_SETS = METRICS.reduce<Metric[][]>(
  (sets, metric) => sets.flatMap((set) => [set, [...set, metric]]),
  [[]]
);

const requestArbitrary = fc.constantFrom(...SHOT_TYPE_IDS).chain((shotTypeId) => {
  const verdict = fc.constantFrom<Verdict>('present', 'uncertain', 'absent');
  const verdicts = Object.fromEntries(getFaultsForShot(shotTypeId).map(({ id }) => [id, verdict]));
  const options = { angle: fc.constantFrom(...ANGLES), hiddenMetrics: fc.subarray([...METRICS]) };
  return fc
    .tuple(fc.record(verdicts), fc.record(options))
    .map((parameters) => buildRequestWithVerdicts(...parameters));
});

describe('buildReportDraft', () => {
  it('words an issue with the observation of its fault', () => {
    const draft = buildReportDraft(buildRequestWithVerdicts({ dink_head_rise: 'present' }));

    expect(draft.issues).toEqual([
      { faultId: 'dink_head_rise', text: getFault('dink_head_rise').observation },
    ]);
  });

  it('gives a single issue two fix steps', () => {
    const { fixCue, followUpCue } = getFault('dink_head_rise');

    const draft = buildReportDraft(buildRequestWithVerdicts({ dink_head_rise: 'present' }));

    expect(draft.fixSteps).toEqual([fixCue, followUpCue]);
  });

  describe('with several issues', () => {
    const draft = buildReportDraft(
      buildRequestWithVerdicts({ dink_head_rise: 'present', dink_long_backswing: 'present' })
    );

    it('orders the fix steps by rank', () => {
      expect(draft.fixSteps).toEqual([
        getFault('dink_long_backswing').fixCue,
        getFault('dink_head_rise').fixCue,
      ]);
    });

    it('takes the drill from the first issue', () => {
      expect(draft.drill).toBe(getFault('dink_long_backswing').drill);
    });
  });

  describe('with no issue', () => {
    const verdicts = { dink_head_rise: 'absent' } as const;

    it('says so in one step that keeps what was clearly sound', () => {
      expect(buildReportDraft(buildRequestWithVerdicts(verdicts))).toMatchObject({
        issues: [],
        fixSteps: [`No clear issues this time. ${getFault('dink_head_rise').keepCue}`],
      });
    });

    it('limits that claim to what was visible when a metric is hidden', () => {
      const request = buildRequestWithVerdicts(verdicts, { hiddenMetrics: ['stance'] });

      expect(buildReportDraft(request).fixSteps[0]).toContain('in what the camera could see');
    });

    it('asks for another clip when nothing was clearly sound', () => {
      expect(buildReportDraft(buildRequest()).fixSteps).toEqual([
        expect.stringContaining('film it again'),
      ]);
    });

    it("uses the shot's own drill", () => {
      expect(buildReportDraft(buildRequestWithVerdicts(verdicts)).drill).toBe(
        getShotType('dink').drill
      );
    });
  });

  describe('working', () => {
    const neutralWorking = [expect.stringContaining('on film')];

    it('praises a fault that is clearly absent', () => {
      const draft = buildReportDraft(buildRequestWithVerdicts({ dink_head_rise: 'absent' }));

      expect(draft.working).toEqual([getFault('dink_head_rise').praise]);
    });

    it('has one neutral line when the only value is within its margin', () => {
      const draft = buildReportDraft(buildRequestWithVerdicts({ dink_head_rise: 'uncertain' }));

      expect(draft.working).toEqual(neutralWorking);
    });

    it('does not praise a metric that has an issue', () => {
      const request = buildRequestWithVerdicts({
        dink_head_rise: 'absent',
        dink_excess_trunk_lean: 'present',
      });

      expect(buildReportDraft(request).working).toEqual(neutralWorking);
    });

    it('does not praise a measurement that is borderline at its other threshold', () => {
      const request = buildRequestWithVerdicts({ return_backward_travel: 'uncertain' });

      expect(buildReportDraft(request).working).toEqual(neutralWorking);
    });

    it('praises a metric once', () => {
      const request = buildRequestWithVerdicts({
        dink_head_rise: 'absent',
        dink_excess_trunk_lean: 'absent',
      });

      expect(buildReportDraft(request).working).toHaveLength(1);
    });
  });

  it.each(['present', 'absent'] as const)(
    'ignores a %s fault of a hidden metric, even if the request has its measurement',
    (verdict) => {
      const hiddenMetrics: Metric[] = ['balance'];
      const request = buildRequestWithVerdicts({ dink_head_rise: verdict }, { hiddenMetrics });

      expect(buildReportDraft(request)).toEqual(buildReportDraft(buildRequest({ hiddenMetrics })));
    }
  );

  describe('passes validateReport', () => {
    it.each(FAULTS)('for $id, present or absent, under every hidden set', ({ id }) => {
      const requests = ALL_HIDDEN_SETS.flatMap((hiddenMetrics) => [
        buildRequestWithVerdicts({ [id]: 'present' }, { hiddenMetrics }),
        buildRequestWithVerdicts({ [id]: 'absent' }, { hiddenMetrics }),
      ]);

      expect(
        requests.filter((request) => !validateReport(buildValidReport(request), request).isValid)
      ).toEqual([]);
    });

    it.each(SHOT_TYPES)('for $id with every metric hidden', ({ id }) => {
      const request = buildRequest({ shotTypeId: id, hiddenMetrics: [...METRICS] });

      expect(validateReport(buildValidReport(request), request).isValid).toBe(true);
    });

    it('for any combination of verdicts, angle and hidden set', () => {
      const property = fc.property(requestArbitrary, (request) => {
        expect(validateReport(buildValidReport(request), request).isValid).toBe(true);
      });

      fc.assert(property, { seed: 62, numRuns: 1_000 });
    });
  });
});
