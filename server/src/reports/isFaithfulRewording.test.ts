import { getFaultsForShot } from '@sideon/core/catalog/catalog';
import { SHOT_TYPE_IDS } from '@sideon/core/catalog/types';

import { isFaithfulRewording } from './isFaithfulRewording';

const OBSERVATION = 'Your knees had little bend as you dinked, so your arm did the lifting.';
const PRAISE = 'You did not fall away from the drop, which makes its pace easier to judge.';
const CUE = 'Rock from your back foot onto your front foot as you serve.';
const DRILL =
  'Stand seven feet from a wall, as low as is comfortable. Dink twenty in a row, then rest.';

describe('isFaithfulRewording', () => {
  it.each([
    [
      OBSERVATION,
      'As you dinked, your knees had little bend, which meant your arm did the lifting.',
    ],
    [PRAISE, 'You didn’t fall away from the drop, and that makes its pace easier to judge.'],
    [CUE, 'As you serve, rock from your rear foot onto your front foot.'],
    [DRILL, 'Stand 7 feet from a wall, as low as is comfortable, and dink 20 in a row. Then rest.'],
  ])('accepts a light edit of "%s"', (draftText, rewording) => {
    expect(isFaithfulRewording(draftText, rewording)).toBe(true);
  });

  it.each([
    ['an added negation', OBSERVATION, OBSERVATION.replace('did the', "didn't do the")],
    ['a dropped negation', PRAISE, PRAISE.replace('not ', '')],
    ['an opposite degree', OBSERVATION, OBSERVATION.replace('little', 'plenty of')],
    ['swapped directions', CUE, 'Rock from your front foot onto your back foot as you serve.'],
    ['an added side', CUE, CUE.replace('front', 'left front')],
    ['another body part', OBSERVATION, OBSERVATION.replace('arm', 'wrist')],
    ['a changed count', DRILL, DRILL.replace('twenty', 'fifty')],
    ['swapped counts', DRILL, DRILL.replace('twenty', '7').replace('seven', '20')],
    ['a changed unit', DRILL, DRILL.replace('feet', 'meters')],
    ['an invented measurement', OBSERVATION, OBSERVATION.replace('bend', 'bend (12)')],
    ['a dropped comfort limit', DRILL, DRILL.replace('is comfortable', 'you can')],
    ['an added partner', DRILL, DRILL.replace('Dink', 'With a partner, dink')],
    ['an added sentence', CUE, `${CUE} Remember to drink water between games.`],
    ['a dropped explanation', PRAISE, 'You did not fall away. Easier.'],
    ['another metric', CUE, CUE.replace('Rock', 'Lean')],
    ['a banned phrase', DRILL, DRILL.replace('rest', 'score')],
    ['markup', CUE, `**${CUE}**`],
    ['a line break', CUE, CUE.replace(' as', '\nas')],
    ['padding past the length limit', CUE, CUE + ' a'.repeat(300)],
    ['a blank text', CUE, ' '],
  ])('refuses %s', (_description, draftText, rewording) => {
    expect(isFaithfulRewording(draftText, rewording)).toBe(false);
  });

  it.each(SHOT_TYPE_IDS)('refuses every catalog text of %s in place of another', (shotTypeId) => {
    const texts = getFaultsForShot(shotTypeId).flatMap((fault) => [
      fault.observation,
      fault.praise,
      fault.fixCue,
      fault.followUpCue,
      fault.drill,
    ]);

    const acceptedSwaps = texts.flatMap((draftText) =>
      texts.filter((text) => text !== draftText && isFaithfulRewording(draftText, text))
    );

    expect(acceptedSwaps).toEqual([]);
  });
});
