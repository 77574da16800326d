import type { StrokeSetup } from '@sideon/core/stroke/types';

import { describePlacement, getPlacement } from './placement';

const SETUP: StrokeSetup = {
  shotTypeId: 'dink',
  angle: 'side',
  hittingHand: 'right',
  isTwoHanded: false,
};

test.each([
  ['forehand_drive', 'right', 'right'],
  ['forehand_drive', 'left', 'left'],
  ['backhand_drive', 'right', 'left'],
  ['backhand_drive', 'left', 'right'],
] as const)(
  'a %s with the %s hand is filmed from the %s',
  (shotTypeId, hittingHand, expectedSide) => {
    const setup = { ...SETUP, shotTypeId, hittingHand };

    const { player, phone } = getPlacement(setup);

    expect(phone.y > player.y ? 'right' : 'left').toBe(expectedSide);
    expect(describePlacement(setup)).toContain(`to your ${expectedSide}`);
  }
);

test.each([
  ['behind', -1],
  ['side', 0],
  ['front', 1],
] as const)('the %s angle offsets the phone along the shot with sign %i', (angle, expectedSign) => {
  const { player, phone } = getPlacement({ ...SETUP, angle });

  expect(Math.sign(phone.x - player.x)).toBe(expectedSign);
});
