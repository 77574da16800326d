import { getHiddenReason } from './getHiddenReason';
import { getMetricsHiddenByAngle } from './getMetricsHiddenByAngle';
import { HIDDEN_CAUSES } from './types';
import { ANGLES } from '../catalog/types';

const BANNED_PATTERN = /\d+ ?\/ ?10|score|rating|spin|paddle face/i;

const angleCases = ANGLES.flatMap((angle) =>
  getMetricsHiddenByAngle(angle).map((metric) => ({ angle, metric }))
);

it.each(angleCases)('explains why the $angle angle hides $metric', ({ angle, metric }) => {
  const reason = getHiddenReason(metric, 'angle', angle);

  expect(reason).toMatch(new RegExp(`^From (the )?${angle}, .+ Put the phone at your side`));
});

it.each(HIDDEN_CAUSES)('avoids the banned pattern for the cause %s', (cause) => {
  expect(getHiddenReason('weight_transfer', cause, 'behind')).not.toMatch(BANNED_PATTERN);
});
