import type { AnalysisEvent } from './transitionAnalysis';
import type { AnalysisRecord } from './types';

import { updateAnalysis } from '~/services/database/analysisTable';
import { insertReport } from '~/services/database/reportTable';
import { deleteResultsExcept, insertResult } from '~/services/database/resultTable';
import { runInTransaction } from '~/services/database/runInTransaction';
import type { SqlConnection } from '~/services/database/types';

/** Commits the record, the event's data and the deletion of replaced results together. */
export function saveTransition(
  connection: SqlConnection,
  record: AnalysisRecord,
  event: AnalysisEvent
): Promise<void> {
  return runInTransaction(connection, async () => {
    if (event.type === 'framesExtracted') {
      await insertResult(connection, record.id, event.result);
    }
    if (event.type === 'reportWritten') {
      await insertReport(connection, event.resultId, event.report);
    }
    await updateAnalysis(connection, record);
    await deleteResultsExcept(connection, record.id, getReferencedResultIds(record));
  });
}

function getReferencedResultIds(record: AnalysisRecord): string[] {
  return [
    record.completedResultId,
    record.pendingResultId,
    ...record.restorePoints.map((restorePoint) => restorePoint.pendingResultId),
  ].filter((resultId) => resultId !== null);
}
