import type { Report } from '@sideon/core/report/types';

import { insertRows } from './insertRows';
import type { SqlConnection } from './types';

interface ReportRow {
  result_id: string;
  working_json: string;
  issues_json: string;
  fix_steps_json: string;
  drill: string;
  hidden_json: string;
  model_version: string;
}

export function insertReport(
  connection: SqlConnection,
  resultId: string,
  report: Report
): Promise<void> {
  return insertRows<ReportRow>(connection, 'reports', [
    {
      result_id: resultId,
      working_json: JSON.stringify(report.working),
      issues_json: JSON.stringify(report.issues),
      fix_steps_json: JSON.stringify(report.fixSteps),
      drill: report.drill,
      hidden_json: JSON.stringify(report.hidden),
      model_version: report.modelVersion,
    },
  ]);
}

export async function selectReport(
  connection: SqlConnection,
  resultId: string
): Promise<Report | null> {
  const [row] = await connection.getAllAsync<ReportRow | undefined>(
    'SELECT * FROM reports WHERE result_id = ?',
    [resultId]
  );
  if (!row) {
    return null;
  }
  return {
    working: JSON.parse(row.working_json),
    issues: JSON.parse(row.issues_json),
    fixSteps: JSON.parse(row.fix_steps_json),
    drill: row.drill,
    hidden: JSON.parse(row.hidden_json),
    modelVersion: row.model_version,
  };
}
