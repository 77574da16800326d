import { Command } from 'commander';
import concurrently from 'concurrently';
import { detectPort } from 'detect-port';
import path from 'node:path';

import { startPoseAssetServer } from '../standIns/pose/startPoseAssetServer';

const DEV_DIRECTORY = path.join(__dirname, '..');

interface DevOptions {
  port: string;
  backendPort: string;
  lan: boolean;
}

function printAddresses({ port, lan }: DevOptions): void {
  const phoneInstruction = lan
    ? `open the development build and enter http://<this computer's address>:${port}`
    : 'run "npm run dev -- --lan" and open the development build (docs/phones.md)';
  console.log(`
SideOn is starting. The first page load takes about a minute.
  Preview   http://localhost:${port} in Chromium, with the device toolbar at a phone's size
  Clips     dev/sampleClips/ has videos to import
  Dev menu  the handle on the right edge switches billing, network and the report writer
  Phone     ${phoneInstruction}
`);
}

/** With its port in use the backend would exit, and the app would send reports to another program. */
async function exitIfPortIsInUse(
  command: Command,
  port: number,
  optionName: string
): Promise<void> {
  if ((await detectPort(port)) !== port) {
    command.error(
      `Port ${port} is in use. Choose another with "npm run dev -- ${optionName} PORT".`
    );
  }
}

async function runDevServers(options: DevOptions, command: Command): Promise<void> {
  const backendPort = Number(options.backendPort);
  const fixedReportPort = backendPort + 1;
  await exitIfPortIsInUse(command, Number(options.port), '--port');
  await exitIfPortIsInUse(command, backendPort, '--backend-port');
  await exitIfPortIsInUse(command, fixedReportPort, '--backend-port');

  const poseAssetServer = await startPoseAssetServer();
  const env = {
    SERVER_HOST: options.lan ? '0.0.0.0' : '127.0.0.1',
    PREVIEW_PORT: options.port,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_BACKEND_PORT: options.backendPort,
    EXPO_PUBLIC_FIXED_REPORT_PORT: String(fixedReportPort),
    EXPO_PUBLIC_POSE_ASSET_URL: poseAssetServer.url,
  };
  printAddresses(options);

  const { result } = concurrently(
    [
      {
        name: 'backend',
        command: 'tsx watch --clear-screen=false --include server/src dev/commands/serveReports.ts',
        env,
      },
      {
        name: 'metro',
        command: `expo start --dev-client --port ${options.port} ${options.lan ? '--lan' : '--localhost'}`,
        cwd: DEV_DIRECTORY,
        env,
      },
    ],
    { killOthersOn: ['failure', 'success'] }
  );
  try {
    await result;
  } catch {
    // concurrently has already printed each command's exit code.
    process.exitCode = 1;
  } finally {
    await poseAssetServer.close();
  }
}

void new Command('npm run dev --')
  .description('Starts the backend, the stand-ins and Metro.')
  .option('--port <port>', 'port of Metro and the preview', '8081')
  .option('--backend-port <port>', 'port of the backend; the next port is also used', '3000')
  .option('--lan', 'listen on the local network, so that a phone can connect', false)
  .action(runDevServers)
  .parseAsync();
