import { build } from 'esbuild';

/** Name of the global variable that holds a bundle's exports. */
export const BUNDLE_GLOBAL_NAME = 'bundleExports';

/** Bundles a TypeScript file into one classic script, in memory. */
export async function bundleForBrowser(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: BUNDLE_GLOBAL_NAME,
    logLevel: 'silent',
  });
  return outputFiles[0].text;
}
