import { getFault } from '@sideon/core/catalog/catalog';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { launchApp } from '~test/app/launchApp';
import {
  getVideoPlayers,
  openNewAnalysis,
  openNewestAnalysis,
  pressControl,
  waitForScreen,
} from '~test/app/screenActions';

const FAULT = getFault('forehand_drive_long_backswing');
const WITH_FAULT = { faultIds: [FAULT.id] };

function getSection(name: string) {
  return within(screen.getByLabelText(name));
}

async function openQueuedAnalysis() {
  const app = await launchApp();
  app.phone.network.setOnline(false);
  await app.addAnalysis({ ...WITH_FAULT, status: 'queued' });
  await openNewestAnalysis(app);
  return app.phone;
}

describe('the report', () => {
  test('names the fault and starts the fix with it', async () => {
    await openNewAnalysis(WITH_FAULT);

    expect(getSection('Issues').getByText(FAULT.name)).toBeOnTheScreen();
    expect(getSection('Fix steps').getByText(FAULT.fixCue)).toBeOnTheScreen();
  });

  test('says so when it has no issues', async () => {
    await openNewAnalysis();

    expect(getSection('Issues').getByText('No issues found')).toBeOnTheScreen();
  });

  test('does not number its advice when it has no issues', async () => {
    await openNewAnalysis();

    expect(getSection('Fix steps').queryByText('1')).toBeNull();
  });

  test('says so when the camera hid nothing', async () => {
    await openNewAnalysis();

    expect(getSection('Camera hid').getByText(/^Nothing\./)).toBeOnTheScreen();
  });

  test('lists what the camera angle hid', async () => {
    await openNewAnalysis({ setup: { shotTypeId: 'serve', angle: 'behind' } });

    expect(getSection('Camera hid').getByText('Shoulder turn')).toBeOnTheScreen();
  });

  test('links an issue to its Library fault', async () => {
    await openNewAnalysis(WITH_FAULT);

    await pressControl(`In the Library: ${FAULT.name}`);

    expect(screen.getByText(FAULT.whereToSpot)).toBeOnTheScreen();
  });

  test('opens when the video is missing', async () => {
    const app = await launchApp();
    await app.addAnalysis(WITH_FAULT);
    app.phone.files.storedFiles.clear();

    await openNewestAnalysis(app);

    expect(screen.getByText('The video is no longer on this phone')).toBeOnTheScreen();
    expect(screen.getByText(FAULT.observation)).toBeOnTheScreen();
  });

  test.each([
    ['is gone', [], 1],
    ['remains', [FAULT.id], 0],
  ])("has a note only if the last report's first issue %s", async (_name, faultIds, noteCount) => {
    const app = await launchApp();
    await app.addAnalysis(WITH_FAULT);
    jest.advanceTimersByTime(1_000);
    await app.addAnalysis({ faultIds });

    await openNewestAnalysis(app);

    expect(screen.queryAllByText('Gone since last time')).toHaveLength(noteCount);
  });

  test('offers a retry when it cannot be loaded', async () => {
    const app = await launchApp();
    await app.addAnalysis(WITH_FAULT);
    const resolveUri = jest
      .spyOn(app.phone.files, 'resolveUri')
      .mockRejectedValue(new Error('I/O'));
    await openNewestAnalysis(app);
    resolveUri.mockRestore();

    await pressControl('Try again');

    expect(screen.getByText(FAULT.observation)).toBeOnTheScreen();
  });

  test('releases the stills of its issues', async () => {
    const phone = await openNewAnalysis(WITH_FAULT);
    expect(phone.files.temporaryFiles.size).toBeGreaterThan(0);

    await pressControl('Back');

    expect(phone.files.temporaryFiles.size).toBe(0);
  });
});

describe('Show me', () => {
  test("seeks to the fault's phase", async () => {
    await openNewAnalysis(WITH_FAULT);

    await pressControl(`Show me: ${FAULT.name}`);

    expect(screen.getByRole('button', { name: 'Go to backswing' })).toBeSelected();
  });

  test('labels what to look at, even when the skeleton was off', async () => {
    await openNewAnalysis(WITH_FAULT);
    await pressControl('Skeleton', 'switch');

    await pressControl(`Show me: ${FAULT.name}`);

    expect(screen.getByText(FAULT.evidenceLabel)).toBeOnTheScreen();
  });
});

describe('playback pauses', () => {
  test('when another screen opens', async () => {
    await openNewAnalysis();
    const [player] = getVideoPlayers();
    await pressControl('Loop the swing', 'switch');
    await pressControl('Play');

    await pressControl('Compare');

    expect(player.playing).toBe(false);
  });

  test('when the app leaves the foreground', async () => {
    const phone = await openNewAnalysis();
    fireEvent.press(screen.getByRole('button', { name: 'Play' }));

    act(() => phone.appLifecycle.setActive(false));

    expect(getVideoPlayers()[0].playing).toBe(false);
  });
});

describe('with no signal', () => {
  test("the phone's findings have the Library's fix and drill", async () => {
    await openQueuedAnalysis();

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
    expect(getSection('Fix steps').getByText(FAULT.howToFix)).toBeOnTheScreen();
    expect(getSection('Drill').getByText(FAULT.drill)).toBeOnTheScreen();
  });

  test('the written report replaces the findings without restarting the player', async () => {
    const phone = await openQueuedAnalysis();
    await pressControl('Go to finish');

    phone.network.setOnline(true);
    await waitForScreen();

    expect(screen.queryByText('Waiting for a connection')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go to finish' })).toBeSelected();
  });

  test('the earlier report stays available during a re-run', async () => {
    const phone = await openNewAnalysis(WITH_FAULT);
    phone.network.setOnline(false);
    await pressControl('Re-run');
    await pressControl('See the findings');

    await pressControl('Show earlier report');

    expect(getSection('Fix steps').getByText(FAULT.fixCue)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('Delete removes the analysis only after a confirmation', async () => {
    const phone = await openNewAnalysis();
    await pressControl('Delete');
    expect(phone.files.storedFiles.size).toBeGreaterThan(0);

    fireEvent.press(screen.getByText('Delete'));
    await waitForScreen();

    expect(screen.getByText(/^No shots yet/)).toBeOnTheScreen();
    expect(phone.files.storedFiles.size).toBe(0);
  });

  test('Re-run needs a membership', async () => {
    const phone = await openNewAnalysis();
    phone.billing.setState('expired');
    await waitForScreen();

    await pressControl('Re-run');

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  test('a contradicted paddle hand is corrected with one tap', async () => {
    const app = await launchApp();
    const { analyzer } = app.phone;
    const getAnalysis = analyzer.getAnalysis.bind(analyzer);
    jest.spyOn(analyzer, 'getAnalysis').mockImplementationOnce(async (request) => {
      const { track, stroke } = await getAnalysis(request);
      const setupMismatch = { field: 'hittingHand', suggestedValue: 'left' } as const;
      return { track, stroke: { ...stroke, setupMismatch } };
    });
    await app.addAnalysis();
    await openNewestAnalysis(app);

    await pressControl('Use left hand');

    expect(analyzer.jobs[1].request.setup.hittingHand).toBe('left');
  });

  test('the report survives a failed re-run', async () => {
    const phone = await openNewAnalysis(WITH_FAULT);
    phone.analyzer.error = new AnalysisError('no_swing', 'The test made the run fail.');
    await pressControl('Re-run');

    await pressControl('See the earlier report');

    expect(screen.getByText(FAULT.observation)).toBeOnTheScreen();
  });
});
