import type { Metric } from '@sideon/core/catalog/types';
import type { MetricReading } from '@sideon/core/metrics/types';

import { insertRows } from './insertRows';
import type { SqlConnection } from './types';

interface MetricReadingRow {
  metric: Metric;
  is_visible: number;
  value: number | null;
  note: string;
}

export function insertMetricReadings(
  connection: SqlConnection,
  resultId: string,
  readings: MetricReading[]
): Promise<void> {
  const rows = readings.map(({ metric, visible, value, note }) => ({
    result_id: resultId,
    metric,
    is_visible: Number(visible),
    value,
    note,
  }));
  return insertRows(connection, 'metric_readings', rows);
}

/** Resolves with the readings in insertion order. */
export async function selectMetricReadings(
  connection: SqlConnection,
  resultId: string
): Promise<MetricReading[]> {
  const rows = await connection.getAllAsync<MetricReadingRow>(
    'SELECT * FROM metric_readings WHERE result_id = ? ORDER BY rowid',
    [resultId]
  );
  return rows.map((row) => ({
    metric: row.metric,
    visible: row.is_visible === 1,
    value: row.value,
    note: row.note,
  }));
}
