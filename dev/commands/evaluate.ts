import { InvalidArgumentError } from 'commander';
import path from 'node:path';

import { formatEvaluation } from '../evaluate/formatEvaluation';
import { getCacheDirectory } from '../evaluate/jsonCache';
import { openClipAnalyzer } from '../evaluate/openClipAnalyzer';
import { runEvaluation } from '../evaluate/runEvaluation';
import { createCommand, parseFilePath } from '../harness/commandArguments';

function parseDataDirectory(value: string): string {
  parseFilePath(path.join(value, 'ground-truth', 'keypoints', 'labels.json'));
  const manifestPath = parseFilePath(path.join(value, 'footage', 'manifest.json'));
  return path.resolve(manifestPath, '../..');
}

function parseSeed(value: string): number {
  if (!/^\d+$/.test(value)) {
    throw new InvalidArgumentError('Expected a whole number, such as 1.');
  }
  return Number(value);
}

async function runEvaluateCommand(): Promise<void> {
  const command = createCommand('evaluate', 'Measures accuracy against labelled data.')
    .argument('<data_directory>', 'directory with footage/ and ground-truth/', parseDataDirectory)
    .option('--seed <n>', 'film the generated swings with other cameras and hands', parseSeed, 0)
    .option('--json', 'print one JSON object')
    .parse();
  const cacheDirectory = getCacheDirectory();
  const analyzer = openClipAnalyzer(cacheDirectory);

  try {
    const evaluation = await runEvaluation(
      command.processedArgs[0],
      cacheDirectory,
      analyzer.analyzeClip,
      command.opts().seed
    );
    console.log(command.opts().json ? JSON.stringify(evaluation) : formatEvaluation(evaluation));
  } finally {
    await analyzer.close();
  }
}

void runEvaluateCommand();
