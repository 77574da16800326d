import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import type { Page } from 'playwright-core';

import { BUNDLE_GLOBAL_NAME, bundleForBrowser } from './bundleForBrowser';
import { launchChromium } from './launchChromium';
import { startPoseAssetServer } from '../standIns/pose/startPoseAssetServer';

type PageFunction = (...parameters: never[]) => unknown;
type SerializedError = Pick<AnalysisError, 'name' | 'message' | 'stack' | 'code' | 'details'>;

/** A TypeScript module that runs in a headless Chromium page. */
export interface BrowserModule<Exports extends Record<keyof Exports, PageFunction>> {
  page: Page;
  /** Calls an exported function. Its result must be JSON. An AnalysisError keeps its class. */
  call<Name extends keyof Exports & string>(
    name: Name,
    ...parameters: Parameters<Exports[Name]>
  ): Promise<Awaited<ReturnType<Exports[Name]>>>;
  /** Returns an object URL through which the page reads a local file. */
  createFileUrl(filePath: string): Promise<string>;
  close(): Promise<void>;
}

async function callExport<Result>(
  page: Page,
  name: string,
  parameters: unknown[]
): Promise<Result> {
  // Playwright transfers one string many times faster than a track's thousands of objects.
  const json = await page.evaluate(
    async ([globalName, exportName, parametersJson]) => {
      try {
        const pageFunction = Reflect.get(window, globalName)[exportName];
        return JSON.stringify({ result: await pageFunction(...JSON.parse(parametersJson)) });
      } catch (error) {
        const { name, message, stack, code, details } = error as SerializedError;
        return JSON.stringify({ error: { name, message, stack, code, details } });
      }
    },
    [BUNDLE_GLOBAL_NAME, name, JSON.stringify(parameters)]
  );
  const { result, error } = JSON.parse(json) as { result: Result; error?: SerializedError };
  if (error?.name === 'AnalysisError') {
    throw new AnalysisError(error.code, error.message, { details: error.details });
  }
  if (error) {
    throw new Error(`${name} failed in Chromium: ${error.stack ?? error.message}`);
  }
  return result;
}

async function createFileUrl(page: Page, filePath: string): Promise<string> {
  const input = await page.evaluateHandle(() =>
    Object.assign(document.createElement('input'), { type: 'file' })
  );
  await input.setInputFiles(filePath);
  return input.evaluate(({ files }) => URL.createObjectURL(files![0]));
}

/** Bundles entryPath and loads it in a new Chromium, at the origin of a pose asset server. */
export async function openBrowserModule<Exports extends Record<keyof Exports, PageFunction>>(
  entryPath: string
): Promise<BrowserModule<Exports>> {
  const script = await bundleForBrowser(entryPath);
  const browser = await launchChromium();
  const server = await startPoseAssetServer();

  async function close(): Promise<void> {
    await Promise.all([browser.close(), server.close()]);
  }

  try {
    const page = await browser.newPage();
    await page.goto(server.url);
    await page.addScriptTag({ content: script });
    return {
      page,
      call: (name, ...parameters) => callExport(page, name, parameters),
      createFileUrl: (filePath) => createFileUrl(page, filePath),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
