import { getFault } from '@sideon/core/catalog/catalog';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { type AnalysisOptions, createPhone, launchApp, waitUntilIdle } from '~test/app/launchApp';
import { renderApp } from '~test/app/renderApp';

const EMPTY_TEXT = 'No shots yet — film one from the side.';
const DINK_FAULT = getFault('dink_low_knee_flexion');
const FAULTY_DINK: AnalysisOptions = { setup: { shotTypeId: 'dink' }, faultIds: [DINK_FAULT.id] };

async function renderHome(...analyses: AnalysisOptions[]) {
  const app = await launchApp();
  for (const options of analyses) {
    app.phone.network.setOnline(options.status !== 'queued');
    app.phone.analyzer.error =
      options.status === 'failed' ? new AnalysisError('no_person', 'No pose was found.') : null;
    await app.addAnalysis(options);
    jest.advanceTimersByTime(1000);
  }
  return renderApp({ phone: app.phone });
}

function getRow() {
  return screen.getByRole('button', { name: /^Forehand drive, Today/ });
}

function requestDeletion() {
  fireEvent(getRow(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

describe('history', () => {
  test('an empty history invites the player to film', async () => {
    await renderHome();

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test('a history that failed to load can be loaded again', async () => {
    const phone = await createPhone();
    jest.spyOn(console, 'warn').mockImplementation();
    const query = jest
      .spyOn(phone.database, 'getAllAsync')
      .mockRejectedValue(new Error('I/O error'));
    const { user } = await renderApp({ phone });

    query.mockRestore();
    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['draft', 'Ready to trim'],
    ['queued', 'Waiting for a connection'],
    ['done', 'Report ready'],
    ['failed', "Couldn't finish"],
  ] as const)('a row names the status %s in words', async (status, expectedLabel) => {
    await renderHome({ status });

    expect(getRow()).toHaveAccessibleName(new RegExp(`${expectedLabel}$`));
  });

  test.each([
    ['draft', /^Analyze$/],
    ['queued', /^Camera hid$/],
    ['done', /^Fix steps$/],
    ['failed', /We couldn't find you in most frames/],
  ] as const)('a %s row opens the screen that shows %s', async (status, expectedText) => {
    const { user } = await renderHome({ status });

    await user.press(getRow());

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['analyzer', 'Finding your joints'],
    ['server', 'Writing your report'],
  ] as const)('a row that waits for the %s says "%s"', async (stage, expectedLabel) => {
    const { user, phone } = await renderHome({ status: 'draft' });
    phone[stage].gate.close();

    await user.press(getRow());
    await user.press(await screen.findByRole('button', { name: 'Analyze' }));
    await act(waitUntilIdle);
    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(getRow()).toHaveAccessibleName(new RegExp(`${expectedLabel}$`));
  });

  test('a row shows the same progress as Processing', async () => {
    const { user, phone } = await renderHome({ status: 'draft' });
    phone.analyzer.gate.close();

    await user.press(getRow());
    await user.press(await screen.findByRole('button', { name: 'Analyze' }));
    await act(waitUntilIdle);
    const expectedPercent = screen.getByRole('progressbar').props['aria-valuenow'];
    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(within(getRow()).getByRole('progressbar')).toHaveAccessibilityValue({
      now: expectedPercent,
    });
  });

  test('a long history mounts only its first rows', async () => {
    await renderHome(...Array.from({ length: 40 }, () => ({ status: 'draft' as const })));

    expect(screen.getAllByText('Ready to trim').length).toBeLessThan(40);
  });
});

describe('deletion', () => {
  test('a confirmed deletion removes the row and its files', async () => {
    const { user, phone } = await renderHome({ status: 'done' });

    requestDeletion();
    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(phone.files.storedFiles.size).toBe(0);
  });

  test('a cancelled deletion keeps the row', async () => {
    const { user } = await renderHome({ status: 'draft' });

    requestDeletion();
    await user.press(screen.getByRole('button', { name: 'Cancel' }));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(getRow()).toBeOnTheScreen();
  });

  test('a failed deletion is reported', async () => {
    const { user, phone } = await renderHome({ status: 'draft' });
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(phone.database, 'runAsync').mockRejectedValue(new Error('I/O error'));

    requestDeletion();
    await user.press(screen.getByRole('button', { name: 'Delete' }));
    await act(waitUntilIdle);

    expect(screen.getByText(/We couldn't delete that shot/)).toBeOnTheScreen();
  });
});

describe('work on this next', () => {
  test('it pins the first fix and the drill of the latest report', async () => {
    await renderHome({ faultIds: ['forehand_drive_late_contact'] }, FAULTY_DINK);

    expect(await screen.findByText(DINK_FAULT.fixCue)).toBeOnTheScreen();
    expect(screen.getByText(DINK_FAULT.drill)).toBeOnTheScreen();
  });

  test('a newer analysis without a report does not replace it', async () => {
    await renderHome(FAULTY_DINK, { status: 'failed' });

    expect(await screen.findByText(DINK_FAULT.fixCue)).toBeOnTheScreen();
  });

  test('a report with no issue pins what to keep doing', async () => {
    await renderHome({ setup: { shotTypeId: 'dink' } });

    expect(await screen.findByText(/^Keep /)).toBeOnTheScreen();
  });

  test('it is absent until there is a report', async () => {
    await renderHome({ status: 'draft' });

    expect(screen.queryByText('Work on this next')).toBeNull();
  });
});
