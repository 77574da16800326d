import type { Report } from '@sideon/core/report/types';

import { type AnalysisEvent, transitionAnalysis } from './transitionAnalysis';
import type { AnalysisRecord, AnalysisStatus, ExtractedResult } from './types';

const DRAFT: AnalysisRecord = {
  id: 'analysis-1',
  createdAt: 1,
  videoPath: 'video.mp4',
  thumbnailPath: null,
  videoSize: { width: 720, height: 1280 },
  durationMs: 60_000,
  shotTypeId: 'serve',
  angle: 'side',
  hittingHand: 'right',
  isTwoHanded: false,
  trimStartMs: 0,
  trimEndMs: 10_000,
  playerPoint: null,
  contactSelection: null,
  status: 'draft',
  errorCode: null,
  errorDetails: null,
  completedResultId: null,
  pendingResultId: null,
  reportSummary: null,
  restorePoints: [],
};

const REPORT = { issues: [{ faultId: 'serve_fault', text: 'Text.' }] } as Report;
const PLAYER_POINT = { x: 0.2, y: 0.5, tMs: 500 };
const CONTACT_SELECTION = { kind: 'frame', tMs: 900 } as const;

const START_EVENT: AnalysisEvent = { type: 'runStarted', changes: {} };
const CANCEL_EVENT: AnalysisEvent = { type: 'runCancelled' };
const FAILURE_EVENT: AnalysisEvent = { type: 'runFailed', errorCode: 'writer_rejected' };
const WRITE_EVENT: AnalysisEvent = { type: 'reportWritten', resultId: 'result-1', report: REPORT };

function createExtractedEvent(isOnline: boolean, id = 'result-1'): AnalysisEvent {
  return { type: 'framesExtracted', result: { id } as ExtractedResult, isOnline };
}

function applyEvents(record: AnalysisRecord, ...events: AnalysisEvent[]): AnalysisRecord {
  return events.reduce(transitionAnalysis, record);
}

const RECORDS: Record<AnalysisStatus, AnalysisRecord> = {
  draft: DRAFT,
  extracting: applyEvents(DRAFT, START_EVENT),
  queued: applyEvents(DRAFT, START_EVENT, createExtractedEvent(false)),
  writing: applyEvents(DRAFT, START_EVENT, createExtractedEvent(true)),
  done: applyEvents(DRAFT, START_EVENT, createExtractedEvent(true), WRITE_EVENT),
  failed: applyEvents(DRAFT, START_EVENT, createExtractedEvent(true), FAILURE_EVENT),
};

/** Every status that an event changes. All others must stay as they are. */
const STATUS_FLOW: [string, AnalysisEvent, Partial<Record<AnalysisStatus, AnalysisStatus>>][] = [
  ['runStarted', START_EVENT, { draft: 'extracting', done: 'extracting', failed: 'extracting' }],
  ['runCancelled', CANCEL_EVENT, { extracting: 'draft', queued: 'draft', writing: 'draft' }],
  ['runFailed', FAILURE_EVENT, { extracting: 'failed', queued: 'failed', writing: 'failed' }],
  ['framesExtracted online', createExtractedEvent(true), { extracting: 'writing' }],
  ['framesExtracted offline', createExtractedEvent(false), { extracting: 'queued' }],
  ['writingStarted', { type: 'writingStarted' }, { queued: 'writing' }],
  ['connectionLost', { type: 'connectionLost' }, { writing: 'queued' }],
  ['reportWritten', WRITE_EVENT, { writing: 'done' }],
  ['appLaunched', { type: 'appLaunched' }, { extracting: 'failed', writing: 'queued' }],
];

it.each(STATUS_FLOW)('%s changes only the expected statuses', (_name, event, expectedChanges) => {
  const changes = Object.values(RECORDS)
    .filter((record) => transitionAnalysis(record, event) !== record)
    .map((record) => [record.status, transitionAnalysis(record, event).status]);

  expect(Object.fromEntries(changes)).toEqual(expectedChanges);
});

it('ignores a report for a result that is no longer pending', () => {
  const writing = applyEvents(DRAFT, START_EVENT, createExtractedEvent(true, 'result-2'));

  expect(transitionAnalysis(writing, WRITE_EVENT)).toBe(writing);
});

describe('runCancelled', () => {
  const correction: AnalysisEvent = { type: 'runStarted', changes: { hittingHand: 'left' } };

  it.each(['queued', 'done', 'failed'] as const)('restores a %s analysis exactly', (status) => {
    const rerun = applyEvents(RECORDS[status], correction, createExtractedEvent(true, 'result-2'));

    expect(transitionAnalysis(rerun, CANCEL_EVENT)).toEqual(RECORDS[status]);
  });

  it('queues again the report whose request a correction aborted', () => {
    expect(applyEvents(RECORDS.writing, correction, CANCEL_EVENT)).toEqual(RECORDS.queued);
  });

  it('keeps the window that was chosen for a draft', () => {
    const changes = { trimStartMs: 30_000, trimEndMs: 33_000 };

    expect(applyEvents(DRAFT, { type: 'runStarted', changes }, CANCEL_EVENT)).toEqual({
      ...DRAFT,
      ...changes,
    });
  });
});

describe('runStarted', () => {
  const corrected = {
    ...RECORDS.done,
    playerPoint: PLAYER_POINT,
    contactSelection: CONTACT_SELECTION,
  };

  it('drops the selected player and contact when the window changes', () => {
    const rerun = applyEvents(corrected, { type: 'runStarted', changes: { trimEndMs: 5_000 } });

    expect(rerun).toMatchObject({ playerPoint: null, contactSelection: null });
  });

  it('drops the selected contact when the player changes', () => {
    const playerPoint = { ...PLAYER_POINT, x: 0.8 };
    const rerun = applyEvents(corrected, { type: 'runStarted', changes: { playerPoint } });

    expect(rerun).toMatchObject({ playerPoint, contactSelection: null });
  });

  it('keeps the selected player and contact when only the setup changes', () => {
    const rerun = applyEvents(corrected, { type: 'runStarted', changes: { angle: 'front' } });

    expect(rerun).toMatchObject({ playerPoint: PLAYER_POINT, contactSelection: CONTACT_SELECTION });
  });

  it.each([
    [0, 1_000],
    [40_000, 60_000],
    [23.4, 1_023.3999999],
  ])('accepts the window from %d to %d ms', (trimStartMs, trimEndMs) => {
    const run = applyEvents(DRAFT, { type: 'runStarted', changes: { trimStartMs, trimEndMs } });

    expect(run.status).toBe('extracting');
  });

  it.each([
    [0, 999],
    [0, 20_001],
    [-1, 2_000],
    [59_000, 60_001],
    [NaN, 2_000],
  ])('rejects the window from %d to %d ms', (trimStartMs, trimEndMs) => {
    const event: AnalysisEvent = { type: 'runStarted', changes: { trimStartMs, trimEndMs } };

    expect(() => transitionAnalysis(DRAFT, event)).toThrow(`trimEndMs ${trimEndMs}`);
  });
});
