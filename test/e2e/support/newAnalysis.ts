import { expect, type Locator, type Page } from '@playwright/test';
import { getShotType } from '@sideon/core/catalog/catalog';
import type { StrokeSetup } from '@sideon/core/stroke/types';

import { selectDevOption } from './devMenu';
import { getSampleClipPath } from '../../../dev/sampleClips/getSampleClipPath';
import type { SampleClip } from '../../../dev/sampleClips/sampleClips';

/** Pose extraction on two loaded cores, with WebAssembly models and software WebGL. */
export const ANALYSIS_TIMEOUT_MS = 240_000;

export interface ClipInput {
  filePath: string;
  setup: StrokeSetup;
}

export function getClipInput(sampleClip: SampleClip): ClipInput {
  return { filePath: getSampleClipPath(sampleClip), setup: sampleClip.setup };
}

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).tap();
}

/** Ignores the screens that the stack keeps mounted beneath the top one or during a transition. */
export function filterToTopScreen(locator: Locator) {
  const outsideHiddenScreens = locator.page().locator(':not([aria-hidden="true"] *)');
  return locator.and(outsideHiddenScreens).filter({ visible: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return filterToTopScreen(page.getByText(text));
}

async function selectOption(page: Page, group: string, option: string) {
  await page
    .getByRole('radiogroup', { name: group })
    .getByRole('radio', { name: new RegExp(`^${option}`, 'i') })
    .tap();
}

/** Goes from Home to the shot picker and fills it in. */
export async function chooseSetup(page: Page, setup: StrokeSetup) {
  await tapButton(page, 'New analysis');
  await page.getByRole('radio', { name: getShotType(setup.shotTypeId).name, exact: true }).tap();
  if (setup.isTwoHanded) {
    await selectOption(page, 'Hands on the paddle', 'Two hands');
  }
  await selectOption(page, 'Camera angle', setup.angle);
  await selectOption(page, 'Paddle hand', setup.hittingHand);
}

/** Taps the import button of the current screen and picks the file. */
export async function pickFile(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import a video');
  await (await fileChooser).setFiles(filePath);
}

/** Goes from Home to Trim. */
export async function importClip(page: Page, { filePath, setup }: ClipInput) {
  await chooseSetup(page, setup);
  await pickFile(page, filePath);
  await expect(page.getByRole('button', { name: 'Analyze', exact: true })).toBeVisible();
}

export async function waitForReport(page: Page) {
  await expect(page.getByRole('heading', { name: 'Fix steps' })).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
}

/** Goes from Home to Analysis detail. The billing state must be 'trial' or 'paid'. */
export async function analyzeClip(page: Page, clip: ClipInput) {
  await importClip(page, clip);
  await tapButton(page, 'Analyze');
  await waitForReport(page);
}

/** Goes offline, then from Home to the queued state of Processing. Needs a membership too. */
export async function queueClip(page: Page, clip: ClipInput) {
  await selectDevOption(page, 'Network', 'offline');
  await importClip(page, clip);
  await tapButton(page, 'Analyze');
  await expect(page.getByRole('heading', { name: 'Waiting for a connection' })).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
}
