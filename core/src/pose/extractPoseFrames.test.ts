import { extractPoseFrames } from './extractPoseFrames';
import type { ExtractionProgress, PlayerPoint, PoseTrack } from './types';

import {
  COLORS,
  createPerson,
  listHipPositions,
  ScriptedFrameSource,
} from '~test/pose/ScriptedFrameSource';

const FRAME_INDICES = Array.from({ length: 60 }, (_, index) => index);

function runExtraction(
  source: ScriptedFrameSource,
  playerPoint: PlayerPoint | null = null
): Promise<PoseTrack> {
  return extractPoseFrames(source, source.window, playerPoint, () => undefined);
}

function getWalkingX(frameIndex: number): number {
  return 200 + frameIndex * 12;
}

function createWalkingSource(
  options?: ConstructorParameters<typeof ScriptedFrameSource>[1]
): ScriptedFrameSource {
  return new ScriptedFrameSource((index) => [createPerson({ x: getWalkingX(index) })], options);
}

describe('tracking', () => {
  it('follows a moving player through every frame', async () => {
    const track = await runExtraction(createWalkingSource());

    expect(listHipPositions(track)).toEqual(FRAME_INDICES.map(getWalkingX));
  });

  it('runs the Lite model on every frame', async () => {
    const source = createWalkingSource();

    await runExtraction(source);

    expect(source.listInferredFrames('lite')).toEqual(FRAME_INDICES);
  });

  it('runs the detector only on the surveyed frames while the player stays in view', async () => {
    const source = createWalkingSource();

    await runExtraction(source);

    expect(source.listInferredFrames('detector')).toEqual([0, 12, 24, 36, 48]);
  });

  it('gives the same track whatever the order in which inferences finish', async () => {
    let inferenceCount = 0;
    const unevenSource = createWalkingSource({ getLatency: () => (inferenceCount++ * 7) % 11 });

    expect(await runExtraction(unevenSource)).toEqual(await runExtraction(createWalkingSource()));
  });

  it('follows the player backwards from the time of playerPoint', async () => {
    const playerPoint = { x: getWalkingX(45) / 1280, y: 0.5, tMs: 1500 };

    const track = await runExtraction(createWalkingSource(), playerPoint);

    expect(listHipPositions(track)).toEqual(FRAME_INDICES.map(getWalkingX));
  });

  it('finds the player again on the first frame after a jump cut', async () => {
    const getX = (frameIndex: number): number => (frameIndex < 30 ? 250 : 1000);

    const track = await runExtraction(
      new ScriptedFrameSource((index) => [createPerson({ x: getX(index) })])
    );

    expect(listHipPositions(track)).toEqual(FRAME_INDICES.map(getX));
  });

  it('gives a joint outside the frame confidence 0 and a position on its edge', async () => {
    const track = await runExtraction(new ScriptedFrameSource(() => [createPerson({ y: 600 })]));

    expect(track.frames[10].joints).toContainEqual(
      expect.objectContaining({ name: 'left_ankle', y: 1, confidence: 0 })
    );
  });
});

describe('other people', () => {
  it('never moves the skeleton to someone who walks in front of the player', async () => {
    const source = new ScriptedFrameSource((index) => [
      createPerson({ x: 1500 - index * 30, height: 560, color: COLORS.blue }),
      createPerson(),
    ]);

    const track = await runExtraction(source, { x: 400 / 1280, y: 0.5, tMs: 0 });

    expect(new Set(listHipPositions(track))).toEqual(new Set([400, null]));
  });

  it.each([
    ['other', COLORS.blue],
    ['the same', COLORS.red],
  ])('does not jump to a partner in %s clothes while the player is hidden', async (_, color) => {
    const partner = createPerson({ x: 1000, color });
    const source = new ScriptedFrameSource((index) =>
      index >= 20 && index < 30 ? [partner] : [createPerson(), partner]
    );

    const track = await runExtraction(source, { x: 400 / 1280, y: 0.5, tMs: 0 });

    expect(new Set(listHipPositions(track))).toEqual(new Set([400, null]));
  });

  it('keeps a player who steps into shade', async () => {
    const source = new ScriptedFrameSource((index) => [
      createPerson({ color: index < 30 ? COLORS.white : COLORS.shadedWhite }),
    ]);

    expect(listHipPositions(await runExtraction(source))).not.toContain(null);
  });

  it('resumes on a player whose colours change for good', async () => {
    const source = new ScriptedFrameSource(
      (index) => [createPerson({ color: index < 100 ? COLORS.red : COLORS.blue })],
      { frameCount: 150 }
    );

    expect(listHipPositions(await runExtraction(source)).at(-1)).toBe(400);
  });
});

describe('no_person', () => {
  function createSourceWithAbsence(absentFrameCount: number): ScriptedFrameSource {
    return new ScriptedFrameSource((index) =>
      index < 60 - absentFrameCount ? [createPerson()] : []
    );
  }

  it('is the result when the player is missing from 30% of the frames', async () => {
    await expect(runExtraction(createSourceWithAbsence(18))).rejects.toMatchObject({
      code: 'no_person',
    });
  });

  it('is not the result when the player is missing from one frame fewer', async () => {
    const track = await runExtraction(createSourceWithAbsence(17));

    expect(track.frames.filter(({ joints }) => joints.length === 0)).toHaveLength(17);
  });

  it('ends the extraction as soon as it is certain', async () => {
    const source = new ScriptedFrameSource((index) => (index < 5 ? [createPerson()] : []), {
      frameCount: 300,
    });

    await expect(runExtraction(source)).rejects.toMatchObject({ code: 'no_person' });
    expect(source.listInferredFrames('lite').length).toBeLessThan(120);
  });
});

describe('window', () => {
  it('fails with video_too_short for half a second of video', async () => {
    await expect(runExtraction(createWalkingSource({ frameCount: 15 }))).rejects.toMatchObject({
      code: 'video_too_short',
    });
  });

  it('accepts a 1 s window that starts between two frames', async () => {
    const source = createWalkingSource({ fps: 23.976 });

    const track = await extractPoseFrames(
      source,
      { startMs: 1, endMs: 1001 },
      null,
      () => undefined
    );

    expect(track.frames).toHaveLength(23);
  });

  it('counts tMs from the start of the file and frameIndex from the start of the window', async () => {
    const window = { startMs: 500, endMs: 2000 };

    const track = await extractPoseFrames(createWalkingSource(), window, null, () => undefined);

    expect(track.frames[1]).toMatchObject({ frameIndex: 1, tMs: 533 });
  });
});

describe('resources', () => {
  it.each([
    ['forwards', null],
    ['backwards', { x: 400 / 1280, y: 0.5, tMs: 19_900 }],
  ])('holds under a second of a 20 s window at once when tracking %s', async (_, playerPoint) => {
    const source = new ScriptedFrameSource(() => [createPerson()], {
      frameCount: 600,
      getLatency: () => 1,
    });

    await runExtraction(source, playerPoint);

    expect(source.maxOpenFrameCount).toBeLessThan(30);
  });

  it('releases every frame', async () => {
    const source = createWalkingSource();

    await runExtraction(source, { x: 0.5, y: 0.5, tMs: 1200 });

    expect(source.openFrameCount).toBe(0);
  });

  it('reports progress from zero to the frame count, one frame at a time', async () => {
    const source = createWalkingSource();
    const updates: ExtractionProgress[] = [];

    await extractPoseFrames(source, source.window, null, (progress) => updates.push(progress));

    expect(updates.map(({ completedFrameCount }) => completedFrameCount)).toEqual([
      ...FRAME_INDICES,
      60,
    ]);
  });
});
