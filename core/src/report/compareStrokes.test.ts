import { compareStrokes, type MetricComparison } from './compareStrokes';
import type { ReportRequest } from './types';
import { METRICS, type Metric } from '../catalog/types';
import { MEASUREMENT_DEFINITIONS } from '../metrics/measurementDefinitions';

import {
  buildMeasuredStroke,
  buildRequest,
  buildRequestWithVerdicts,
} from '~test/report/reportFixtures';

const KNEE_MARGIN = MEASUREMENT_DEFINITIONS.kneeFlexionAtContactDeg.margin;
const STRAIGHT_KNEES = buildRequestWithVerdicts({ dink_low_knee_flexion: 'present' });
const BENT_KNEES = buildRequestWithVerdicts({ dink_low_knee_flexion: 'absent' });

function compareMetric(
  metric: Metric,
  earlier: ReportRequest,
  later: ReportRequest
): MetricComparison | undefined {
  return compareStrokes(buildMeasuredStroke(earlier), buildMeasuredStroke(later)).find(
    (comparison) => comparison.metric === metric
  );
}

function addKneeFlexion(request: ReportRequest, degrees: number): ReportRequest {
  const value = Number(request.jointSummary.measurements.kneeFlexionAtContactDeg);
  return buildRequest({ measurements: { kneeFlexionAtContactDeg: value + degrees } });
}

describe('compareStrokes', () => {
  it('compares every metric in order', () => {
    const stroke = buildMeasuredStroke(BENT_KNEES);

    expect(compareStrokes(stroke, stroke).map(({ metric }) => metric)).toEqual(METRICS);
  });

  it('calls a change away from a fault an improvement', () => {
    expect(compareMetric('stance', STRAIGHT_KNEES, BENT_KNEES)).toEqual({
      metric: 'stance',
      outcome: 'improved',
      text: 'Your knees bend more than before.',
    });
  });

  it('calls a change into a fault a regression', () => {
    expect(compareMetric('stance', BENT_KNEES, STRAIGHT_KNEES)).toMatchObject({
      outcome: 'worsened',
      text: 'Your knees bend less than before.',
    });
  });

  it('does not judge a change between two sound values', () => {
    const later = addKneeFlexion(BENT_KNEES, 3 * KNEE_MARGIN);

    expect(compareMetric('stance', BENT_KNEES, later)?.outcome).toBe('changed');
  });

  it('claims no change that the error of the two values could explain', () => {
    const later = addKneeFlexion(STRAIGHT_KNEES, 1.9 * KNEE_MARGIN);

    expect(compareMetric('stance', STRAIGHT_KNEES, later)).toMatchObject({
      outcome: 'unchanged',
      text: 'No clear change.',
    });
  });

  it('calls an overcorrection into the opposite fault a regression', () => {
    const earlier = buildRequestWithVerdicts({ return_backward_travel: 'present' });
    const later = buildRequestWithVerdicts({ return_excess_forward_travel: 'present' });

    expect(compareMetric('weight_transfer', earlier, later)?.outcome).toBe('worsened');
  });

  it('shows a regression before an improvement of the same metric', () => {
    const earlier = buildRequestWithVerdicts({
      dink_excess_trunk_lean: 'present',
      dink_head_rise: 'absent',
    });
    const later = buildRequestWithVerdicts({
      dink_excess_trunk_lean: 'absent',
      dink_head_rise: 'present',
    });

    expect(compareMetric('balance', earlier, later)?.outcome).toBe('worsened');
  });

  it('claims nothing about a metric that one clip hid', () => {
    const later = buildRequestWithVerdicts(
      { dink_low_knee_flexion: 'absent' },
      { hiddenMetrics: ['stance'] }
    );

    expect(compareMetric('stance', STRAIGHT_KNEES, later)).toMatchObject({
      outcome: 'hidden',
      text: 'Hidden in one of the two clips.',
    });
  });

  it('says when both clips hid a metric', () => {
    const request = buildRequest({ hiddenMetrics: ['balance'] });

    expect(compareMetric('balance', request, request)?.text).toBe('Hidden in both clips.');
  });

  it.each([{ shotTypeId: 'volley' }, { angle: 'front' }] as const)(
    'refuses a pair that differs in %p',
    (options) => {
      expect(() => compareMetric('stance', buildRequest(), buildRequest(options))).toThrow(
        'shotTypeId and angle must be equal'
      );
    }
  );
});
