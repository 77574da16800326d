import { METRICS, type Metric } from '@sideon/core/catalog/types';
import type { HiddenMetric, MetricReading } from '@sideon/core/metrics/types';
import { IsBoolean, IsIn, IsString, MaxLength } from 'class-validator';

import { IsFiniteNumberOrNull } from './isFiniteNumberOrNull';

/** Limit of note and reason. The server accepts these two strings and never reads them. */
const MAX_NOTE_LENGTH = 500;

export class MetricReadingDto implements MetricReading {
  @IsIn(METRICS)
  metric!: Metric;

  @IsBoolean()
  visible!: boolean;

  @IsFiniteNumberOrNull()
  value!: number | null;

  @IsString()
  @MaxLength(MAX_NOTE_LENGTH)
  note!: string;
}

export class HiddenMetricDto implements HiddenMetric {
  @IsIn(METRICS)
  metric!: Metric;

  @IsString()
  @MaxLength(MAX_NOTE_LENGTH)
  reason!: string;
}
