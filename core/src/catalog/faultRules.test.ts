import { FAULTS } from './catalog';
import { FAULT_RULES, getFaultRule } from './faultRules';
import { MEASUREMENT_DEFINITIONS } from '../metrics/measurementDefinitions';

it('has exactly one rule for each fault of the catalog', () => {
  const ruleIds = FAULT_RULES.map(({ faultId }) => faultId);

  expect(ruleIds.sort()).toEqual(FAULTS.map(({ id }) => id).sort());
});

it.each(FAULTS)('measures $id with its own metric, from its revealing angle', (fault) => {
  const { metric, angles } = MEASUREMENT_DEFINITIONS[getFaultRule(fault.id).measurement];

  expect(metric).toBe(fault.metric);
  expect(angles).toContain(fault.revealingAngle);
});

it('throws for an unknown faultId', () => {
  expect(() => getFaultRule('serve_foot_fault')).toThrow('serve_foot_fault');
});
