/** Captures the name, with its scope, that follows the last node_modules of a path. */
const PACKAGE_NAME_PATTERN = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)\//;

/** Returns one message for each bundled package whose license notice the app does not show. */
export function findMissingNotices(sourcePaths: string[], notices: { name: string }[]): string[] {
  const packageNames = new Set(
    sourcePaths.flatMap((sourcePath) => PACKAGE_NAME_PATTERN.exec(sourcePath)?.[1] ?? [])
  );
  return [...packageNames]
    .filter((packageName) => !notices.some(({ name }) => name === packageName))
    .map((packageName) => `The license notice of ${packageName} is missing.`);
}
