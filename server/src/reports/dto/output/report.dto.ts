import type { WrittenReport } from '@sideon/core/report/types';

/** Response of POST /reports. Its schema is validateReport's, which the phone shares. */
export type ReportDto = WrittenReport;
