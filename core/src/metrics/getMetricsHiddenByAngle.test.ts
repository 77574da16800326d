import { getMetricsHiddenByAngle } from './getMetricsHiddenByAngle';

it.each([
  ['side', []],
  ['front', ['weight_transfer']],
  ['behind', ['shoulder_turn', 'weight_transfer', 'contact_point']],
] as const)('from the %s angle hides %j', (angle, expectedMetrics) => {
  expect(getMetricsHiddenByAngle(angle)).toEqual(expectedMetrics);
});
