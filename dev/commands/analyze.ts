import { analyzeVideo } from '../analyze/analyzeVideo';
import {
  createAnalyzeJson,
  formatFailure,
  formatReport,
  formatSetupMismatch,
} from '../analyze/formatOutcome';
import { parseAnalyzeArguments } from '../analyze/parseAnalyzeArguments';

async function runAnalyzeCommand(): Promise<void> {
  const { videoPath, request, isJson } = parseAnalyzeArguments(process.argv.slice(2));
  const startMs = performance.now();
  const outcome = await analyzeVideo(videoPath, request);

  if (outcome.error) {
    console.error(formatFailure(outcome.error));
    process.exitCode = 1;
  } else if (outcome.analysis.stroke.setupMismatch) {
    console.error(formatSetupMismatch(outcome.analysis.stroke.setupMismatch));
  }

  if (isJson) {
    console.log(JSON.stringify(createAnalyzeJson(outcome, performance.now() - startMs)));
  } else if (!outcome.error) {
    console.log(formatReport(outcome.report, outcome.analysis.stroke.swing.contactMs));
  }
}

void runAnalyzeCommand();
