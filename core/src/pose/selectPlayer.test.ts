import { type PlayerSeed, selectPlayer } from './selectPlayer';
import type { PlayerPoint } from './types';

import { COLORS, createPerson, ScriptedFrameSource } from '~test/pose/ScriptedFrameSource';

const PARTNER = createPerson({ x: 900, height: 420, color: COLORS.blue });
const OPPONENT = createPerson({ x: 900, height: 260, color: COLORS.blue });

async function runSelection(
  source: ScriptedFrameSource,
  playerPoint: PlayerPoint | null = null
): Promise<PlayerSeed> {
  return selectPlayer(source, await source.getFrameTimes(source.window), playerPoint);
}

it('selects a clearly largest person without asking', async () => {
  const seed = await runSelection(new ScriptedFrameSource(() => [OPPONENT, createPerson()]));

  expect(seed.pose.region.centerX).toBeCloseTo(400);
});

it('finds a player who is too small for the detector on the whole frame', async () => {
  const seed = await runSelection(
    new ScriptedFrameSource(() => [createPerson({ x: 1100, height: 90 })])
  );

  expect(seed.pose.region.centerX).toBeCloseTo(1100);
});

it('selects the player who walks in late rather than the opponent in the first frame', async () => {
  const source = new ScriptedFrameSource((index) =>
    index < 10 ? [OPPONENT] : [OPPONENT, createPerson()]
  );

  expect((await runSelection(source)).pose.region.centerX).toBeCloseTo(400);
});

it('ignores someone larger who is only in the first frames', async () => {
  const passerBy = { ...PARTNER, height: 700 };
  const source = new ScriptedFrameSource((index) =>
    index < 10 ? [passerBy, createPerson()] : [createPerson()]
  );

  expect((await runSelection(source)).pose.region.centerX).toBeCloseTo(400);
});

it('ignores someone larger who crosses the view for most of the window', async () => {
  const source = new ScriptedFrameSource((index) => [
    createPerson({ x: 1500 - index * 18, height: 630, color: COLORS.blue }),
    createPerson({ x: 200 }),
  ]);

  expect((await runSelection(source)).pose.region.centerX).toBeCloseTo(200);
});

it('selects a player who runs into the view rather than a distant bystander', async () => {
  const source = new ScriptedFrameSource((index) => [
    createPerson({ x: 1500 - index * 18, height: 630 }),
    { ...OPPONENT, x: 200 },
  ]);

  expect((await runSelection(source)).pose.region.centerX).toBeGreaterThan(600);
});

it('rejects two people of similar size with a box around each', async () => {
  const selection = runSelection(new ScriptedFrameSource(() => [createPerson(), PARTNER]));

  await expect(selection).rejects.toMatchObject({
    code: 'multiple_players',
    details: {
      playerCandidates: {
        tMs: 0,
        boxes: [{ x: expect.closeTo(0.25, 1) }, { x: expect.closeTo(0.65, 1) }],
      },
    },
  });
});

it('selects the person at playerPoint although another is larger', async () => {
  const source = new ScriptedFrameSource(() => [createPerson(), OPPONENT]);

  const seed = await runSelection(source, { x: 0.72, y: 0.45, tMs: null });

  expect(seed.pose.region.centerX).toBeCloseTo(900);
});

it('selects the person who was at playerPoint although another is nearer to it most of the time', async () => {
  const source = new ScriptedFrameSource((index) => [
    createPerson({ x: index < 20 ? 560 : 100 }),
    PARTNER,
  ]);

  const seed = await runSelection(source, { x: 560 / 1280, y: 0.5, tMs: null });

  expect(seed.pose.region.centerX).toBeCloseTo(560);
});

it('starts at the frame that playerPoint refers to', async () => {
  const source = new ScriptedFrameSource(() => [createPerson(), PARTNER]);

  expect((await runSelection(source, { x: 0.7, y: 0.5, tMs: 1033 })).frameIndex).toBe(31);
});

it('rejects an empty court after looking at five frames', async () => {
  const source = new ScriptedFrameSource(() => [], { frameCount: 600 });

  await expect(runSelection(source)).rejects.toMatchObject({ code: 'no_person' });
  expect(source.listInferredFrames('detector')).toHaveLength(5);
});

it('does not select an object that only resembles a person', async () => {
  const source = new ScriptedFrameSource(() => [createPerson({ isObject: true })]);

  await expect(runSelection(source)).rejects.toMatchObject({ code: 'no_person' });
});
