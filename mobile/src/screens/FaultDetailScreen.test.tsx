import { getFault } from '@sideon/core/catalog/catalog';

import { type AnalysisOptions, launchApp } from '~test/app/launchApp';
import { renderApp } from '~test/app/renderApp';

const FAULT = getFault('dink_low_knee_flexion');
const DINK = { shotTypeId: 'dink' } as const;

async function renderFault(faultId: string, ...analyses: AnalysisOptions[]) {
  const app = await launchApp();
  for (const options of analyses) {
    await app.addAnalysis(options);
  }
  const { screen, user } = await renderApp({ phone: app.phone });
  await user.press(screen.getByRole('tab', { name: 'Library' }));
  await user.press(screen.getByRole('button', { name: /^Dink,/ }));
  await user.press(screen.getByText(getFault(faultId).name));
  return { screen, user };
}

test('it shows the four fields and the camera angle', async () => {
  const { screen } = await renderFault(FAULT.id);

  for (const text of [
    FAULT.name,
    FAULT.whereToSpot,
    FAULT.howToFix,
    FAULT.drill,
    'Film from the side',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('both figures are described for screen readers', async () => {
  const { screen } = await renderFault(FAULT.id);

  expect(screen.getByLabelText(`The fault: ${FAULT.evidenceLabel}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`The fix: ${FAULT.fixCue}`)).toBeOnTheScreen();
});

test('it lists only the analyses that showed the fault', async () => {
  const { screen } = await renderFault(
    FAULT.id,
    { setup: DINK, faultIds: [FAULT.id] },
    { setup: DINK }
  );

  expect(screen.getAllByRole('button', { name: /Report ready$/ })).toHaveLength(1);
});

test('Check my own shot preselects the shot and the revealing angle', async () => {
  const { screen, user } = await renderFault('dink_narrow_stance');

  await user.press(screen.getByRole('button', { name: 'Check my own shot' }));

  expect(screen.getByRole('radio', { name: 'Dink' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Behind' })).toBeChecked();
});
