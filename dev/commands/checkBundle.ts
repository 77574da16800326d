import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import notices from '../../mobile/licenses/notices.json';
import { findBundleProblems } from '../bundleCheck/findBundleProblems';
import { findMissingNotices } from '../bundleCheck/findMissingNotices';

const MOBILE_DIRECTORY = path.join(__dirname, '../../mobile');
const PLATFORMS = ['ios', 'android'] as const;
const MODEL_FILE_NAMES = [
  'pose_solution_packed_assets.data',
  'pose_landmark_lite.tflite',
  'pose_landmark_heavy.tflite',
];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function hashModel(fileName: string): string {
  const content = readFileSync(require.resolve(`@mediapipe/pose/${fileName}`));
  return createHash('md5').update(content).digest('hex');
}

function exportBundles(outputDirectory: string): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', outputDirectory],
    // hermes-compiler has no Linux binary for Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      // The bundles are only inspected, so the address is a reserved name that never resolves.
      BACKEND_URL: 'https://backend.invalid',
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
}

function checkBundles(outputDirectory: string): void {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const modelHashes = Object.fromEntries(MODEL_FILE_NAMES.map((name) => [name, hashModel(name)]));

  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const bundlePath = path.join(outputDirectory, bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    const assetHashes = assets.map((asset) => path.basename(asset.path));
    const problems = [
      ...findBundleProblems({ sourcePaths: sources, assetHashes }, modelHashes),
      ...findMissingNotices(sources, notices.packages),
    ];

    if (problems.length > 0) {
      problems.forEach((problem) => console.error(`${platform}: ${problem}`));
      process.exitCode = 1;
    } else {
      const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
      console.log(`${platform}: ${megabytes} MB with every model and adapter, and no dev code.`);
    }
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sideon-bundle-'));
try {
  exportBundles(outputDirectory);
  checkBundles(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
