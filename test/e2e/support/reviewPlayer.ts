import { expect, type Locator, type Page } from '@playwright/test';

import { filterToTopScreen } from './newAnalysis';
import { dragHorizontally, getBoundingBox } from './touch';

/** Leaves only the skeleton's canvas in a screenshot, on black. */
const CANVAS_ONLY_STYLE = `
  body { background: #000 !important; }
  body * { visibility: hidden !important; }
  [aria-label="Skeleton over your video"] canvas { visibility: visible !important; }`;

/** Bit masks of the channels that are bright in each colour: 4 is red, 2 green and 1 blue. */
const COLOR_MASKS = { body: 0b011, hittingArm: 0b110, highlight: 0b100, white: 0b111 };

export async function tapSwitch(page: Page, name: string) {
  await page.getByRole('switch', { name }).tap();
}

/** Moves both trim handles inward by offsetX pixels. */
export async function narrowTrimWindow(page: Page, offsetX: number) {
  await dragHorizontally(page.getByRole('slider', { name: 'Shot start' }), offsetX);
  await dragHorizontally(page.getByRole('slider', { name: 'Shot end' }), -offsetX);
}

export function getStages(page: Page) {
  return filterToTopScreen(page.getByTestId('video-stage'));
}

export function getSkeleton(page: Page) {
  return page.getByRole('img', { name: 'Skeleton over your video' });
}

export async function getVideoTimeMs(page: Page, stageIndex = 0) {
  return getStages(page)
    .nth(stageIndex)
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime * 1000);
}

/** Waits until every visible video has decoded the frame that it was sent to. */
export async function waitForFrames(page: Page) {
  await expect
    .poll(() =>
      getStages(page)
        .locator('video')
        .evaluateAll((videos: HTMLVideoElement[]) =>
          videos.every((video) => !video.seeking && video.readyState >= video.HAVE_CURRENT_DATA)
        )
    )
    .toBe(true);
}

export async function scrollToTop(locator: Locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Positions of the skeleton's pixels of one colour, in fractions of the video frame. */
export async function getSkeletonPixels(page: Page, color: keyof typeof COLOR_MASKS) {
  const stage = getStages(page).first();
  const stageBox = await getBoundingBox(stage);
  const videoBox = await getBoundingBox(stage.locator('video'));
  const screenshot = await page.screenshot({
    clip: stageBox,
    style: CANVAS_ONLY_STYLE,
    scale: 'css',
  });

  const pixels = await page.evaluate(
    async ({ base64, mask }) => {
      const response = await fetch(`data:image/png;base64,${base64}`);
      const image = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);

      const matches = [];
      for (let index = 0; index < data.length / 4; index += 1) {
        const channels = [...data.subarray(index * 4, index * 4 + 3)];
        const brightest = Math.max(...channels);
        const bits = channels.map((value) => Number(value > brightest * 0.8)).join('');
        if (brightest > 200 && parseInt(bits, 2) === mask) {
          matches.push({ x: index % image.width, y: Math.floor(index / image.width) });
        }
      }
      return matches;
    },
    { base64: screenshot.toString('base64'), mask: COLOR_MASKS[color] }
  );
  return pixels.map(({ x, y }) => ({
    x: (stageBox.x + x - videoBox.x) / videoBox.width,
    y: (stageBox.y + y - videoBox.y) / videoBox.height,
  }));
}

export async function countSkeletonPixels(page: Page, color: keyof typeof COLOR_MASKS) {
  return (await getSkeletonPixels(page, color)).length;
}
