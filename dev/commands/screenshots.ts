import { Command } from 'commander';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

function captureScreenshots(outputDirectory: string, filters: string[]): void {
  // npm runs scripts in the repository root and puts the caller's directory in INIT_CWD.
  const screenshotDirectory = path.resolve(process.env.INIT_CWD ?? '.', outputDirectory);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('@playwright/test/cli'), 'test', '--project=screenshots', ...filters],
    { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: screenshotDirectory } }
  );
  process.exitCode = status ?? 1;
}

new Command('npm run screenshots --')
  .description('Captures every screen and state at 390 x 844, at 320 x 568 and with large text.')
  .argument('<OUTPUT_DIRECTORY>')
  .argument('[FILTER...]', 'only the files of test/screenshots whose path matches')
  .action(captureScreenshots)
  .parse();
