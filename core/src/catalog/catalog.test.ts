import {
  FAULTS,
  SHOT_TYPES,
  getFault,
  getFaultsForShot,
  getShotType,
  searchFaults,
} from './catalog';
import { getFaultRule, getFaultRulesForShot } from './faultRules';
import { ANGLES, SHOT_TYPE_IDS } from './types';
import { MEASUREMENT_DEFINITIONS } from '../metrics/measurementDefinitions';

describe('catalog', () => {
  it('lists the eight shots in order', () => {
    expect(SHOT_TYPES.map(({ id, order }) => [id, order])).toEqual(
      SHOT_TYPE_IDS.map((id, index) => [id, index + 1])
    );
  });

  it('gives each shot a known best angle', () => {
    expect(SHOT_TYPES.filter(({ bestAngle }) => !ANGLES.includes(bestAngle))).toEqual([]);
  });

  it('has 62 faults with distinct ids', () => {
    expect(FAULTS).toHaveLength(62);
    expect(new Set(FAULTS.map(({ id }) => id)).size).toBe(62);
  });

  it.each(SHOT_TYPE_IDS)('lists the faults of %s in the rank order of their rules', (id) => {
    expect(getFaultsForShot(id).map((fault) => fault.id)).toEqual(
      getFaultRulesForShot(id).map(({ faultId }) => faultId)
    );
  });

  it.each(FAULTS)('gives $id the metric and an angle of its measurement', (fault) => {
    expect(MEASUREMENT_DEFINITIONS[getFaultRule(fault.id).measurement]).toMatchObject({
      metric: fault.metric,
      angles: expect.arrayContaining([fault.revealingAngle]),
    });
  });

  it('finds a shot by id', () => {
    expect(getShotType('third_shot_drop').name).toBe('Third shot drop');
  });

  it('names an unknown faultId in its error', () => {
    expect(() => getFault('dink_unknown')).toThrow('Unknown faultId "dink_unknown"');
  });
});

describe('searchFaults', () => {
  it.each([
    ['case', 'CHICKEN'],
    ['accents', 'chïckén'],
    ['stray spaces', '  chicken   wing '],
    ['word order', 'elbow chicken'],
    ['punctuation', 'chicken–wing?'],
  ])('ignores %s', (_description, query) => {
    expect(searchFaults(query).map(({ id }) => id)).toEqual(['volley_raised_elbow']);
  });

  it('returns every fault for a blank query', () => {
    expect(searchFaults('  ')).toEqual(FAULTS);
  });

  it.each(['.*', '(', '膝', 'tabletop'])('returns nothing for %s, which is in no name', (query) => {
    expect(searchFaults(query)).toEqual([]);
  });
});
