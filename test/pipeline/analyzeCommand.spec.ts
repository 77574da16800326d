import { expect, test } from '@playwright/test';
import { METRICS } from '@sideon/core/catalog/types';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  MovOutputFormat,
  Output,
} from 'mediabunny';
import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { CONTACT_TOLERANCE_MS } from './support/results';

import { getSampleClipPath } from '~dev/sampleClips/getSampleClipPath';
import { SAMPLE_CLIPS } from '~dev/sampleClips/sampleClips';

const FOREHAND_ARGUMENTS = ['--shot', 'forehand_drive', '--angle', 'side', '--hand', 'right'];
const FOREHAND_PATH = getSampleClipPath(SAMPLE_CLIPS.forehandDriveSide);

function runAnalyze(...commandArguments: string[]): SpawnSyncReturns<string> {
  // Without --silent, npm prints its own banner on stdout.
  return spawnSync('npm', ['run', '--silent', 'analyze', '--', ...commandArguments], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

/** Returns the exit code with the parsed output. Parsing fails if stdout holds anything else. */
function analyzeForehand(videoPath: string, ...extraArguments: string[]) {
  const { status, stdout } = runAnalyze(
    videoPath,
    ...FOREHAND_ARGUMENTS,
    ...extraArguments,
    '--json'
  );
  return { exitCode: status, output: JSON.parse(stdout) };
}

async function createAudioOnlyFile(): Promise<Uint8Array> {
  const [sampleRate, durationSeconds] = [8000, 2];
  const target = new BufferTarget();
  const output = new Output({ format: new MovOutputFormat(), target });
  const source = new EncodedAudioPacketSource('pcm-u8');
  output.addAudioTrack(source);
  await output.start();
  const samples = new Uint8Array(sampleRate * durationSeconds);
  await source.add(new EncodedPacket(samples, 'key', 0, durationSeconds), {
    decoderConfig: { codec: 'pcm-u8', sampleRate, numberOfChannels: 1 },
  });
  await output.finalize();
  return new Uint8Array(target.buffer!);
}

test.describe('--json on a window of a clip', () => {
  const [startMs, endMs] = [3500, 6000];
  let result: ReturnType<typeof analyzeForehand>;

  test.beforeAll(() => {
    result = analyzeForehand(FOREHAND_PATH, '--start-ms', `${startMs}`, '--end-ms', `${endMs}`);
  });

  test('exits with 0', () => {
    expect(result.exitCode).toBe(0);
  });

  test('prints exactly the documented fields', () => {
    expect(result.output).toEqual({
      status: 'done',
      errorCode: null,
      contactMs: expect.any(Number),
      poseFrames: expect.any(Array),
      readings: METRICS.map((metric) => expect.objectContaining({ metric })),
      report: expect.objectContaining({
        working: expect.any(Array),
        issues: expect.any(Array),
        fixSteps: expect.any(Array),
        drill: expect.any(String),
        hidden: expect.any(Array),
        modelVersion: expect.any(String),
      }),
      elapsedMs: expect.any(Number),
    });
  });

  test('gives each joint a name, a position and a confidence', () => {
    expect(result.output.poseFrames[0].joints[0]).toEqual({
      name: expect.any(String),
      x: expect.any(Number),
      y: expect.any(Number),
      confidence: expect.any(Number),
    });
  });

  test('counts times from the start of the file', () => {
    const contactErrorMs = result.output.contactMs - SAMPLE_CLIPS.forehandDriveSide.contactMs;

    expect(result.output.poseFrames[0].tMs).toBe(startMs);
    expect(Math.abs(contactErrorMs)).toBeLessThanOrEqual(CONTACT_TOLERANCE_MS);
  });
});

test('prints a readable report for a file name with spaces, symbols and accents', () => {
  const videoPath = test.info().outputPath("-séance #1 (100%) & 'more'?.MP4");
  copyFileSync(getSampleClipPath(SAMPLE_CLIPS.serveBehind), videoPath);

  const result = runAnalyze(videoPath, '--shot', 'serve', '--angle', 'behind', '--hand', 'right');

  expect(result.status).toBe(0);
  expect(result.stdout).toMatch(/camera hid/i);
});

const FAILING_CLIPS = [
  { clip: SAMPLE_CLIPS.emptyCourt, errorCode: 'no_person' },
  { clip: SAMPLE_CLIPS.tooShort, errorCode: 'video_too_short' },
];

for (const { clip, errorCode } of FAILING_CLIPS) {
  test(`exits with 1 and ${errorCode} for ${clip.fileName}`, () => {
    expect(analyzeForehand(getSampleClipPath(clip))).toMatchObject({
      exitCode: 1,
      output: { status: 'failed', errorCode, contactMs: null, report: null },
    });
  });
}

const UNREADABLE_FILES = [
  { description: 'an empty file', createContent: () => new Uint8Array() },
  {
    description: 'a truncated file',
    createContent: () => readFileSync(FOREHAND_PATH).subarray(0, 20_000),
  },
  { description: 'an audio-only file', createContent: createAudioOnlyFile },
];

for (const { description, createContent } of UNREADABLE_FILES) {
  test(`exits with 1 and video_unreadable for ${description}`, async () => {
    const videoPath = test.info().outputPath('clip.mp4');
    writeFileSync(videoPath, await createContent());

    expect(analyzeForehand(videoPath)).toMatchObject({
      exitCode: 1,
      output: { status: 'failed', errorCode: 'video_unreadable' },
    });
  });
}

const USAGE_ERRORS = {
  'a missing option': [FOREHAND_PATH, '--shot', 'serve'],
  'an unknown shot': [FOREHAND_PATH, ...FOREHAND_ARGUMENTS, '--shot', 'lob'],
  'a file that does not exist': ['missing.mp4', ...FOREHAND_ARGUMENTS],
  'a window over 20 s': [FOREHAND_PATH, ...FOREHAND_ARGUMENTS, '--end-ms', '20001'],
  'a player point outside the frame': [FOREHAND_PATH, ...FOREHAND_ARGUMENTS, '--player', '2,0.5'],
};

for (const [description, commandArguments] of Object.entries(USAGE_ERRORS)) {
  test(`exits with 2 and prints only to stderr for ${description}`, () => {
    expect(runAnalyze(...commandArguments, '--json')).toMatchObject({
      status: 2,
      stdout: '',
      stderr: expect.stringMatching(/error/i),
    });
  });
}
