import { expect, test } from './support/fixtures';
import { getSetupMismatch } from './support/results';
import { createShortScene } from './support/scenes';

test('suggests the other hand when the declared hand does not swing', async ({ analyzeScene }) => {
  const scene = createShortScene({ hittingHand: 'left' });

  const analysis = analyzeScene(scene, { ...scene.setup, hittingHand: 'right' });

  expect(await getSetupMismatch(analysis)).toEqual({
    field: 'hittingHand',
    suggestedValue: 'left',
  });
});

const WRONG_ANGLES = [
  { declaredAngle: 'side', actualAngle: 'behind' },
  { declaredAngle: 'front', actualAngle: 'side' },
] as const;

for (const { declaredAngle, actualAngle } of WRONG_ANGLES) {
  test(`suggests ${actualAngle} when such a clip is declared as ${declaredAngle}`, async ({
    analyzeScene,
  }) => {
    const scene = createShortScene({ angle: actualAngle });

    const analysis = analyzeScene(scene, { ...scene.setup, angle: declaredAngle });

    expect(await getSetupMismatch(analysis)).toEqual({
      field: 'angle',
      suggestedValue: actualAngle,
    });
  });
}
