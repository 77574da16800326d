import {
  ANGLES,
  METRICS,
  SHOT_TYPE_IDS,
  type Angle,
  type ShotTypeId,
} from '@sideon/core/catalog/types';
import type { ReportRequest } from '@sideon/core/report/types';
import { MAX_WINDOW_MS, MIN_WINDOW_MS } from '@sideon/core/stroke/types';
import { Type } from 'class-transformer';
import {
  ArrayMaxSize,
  ArrayMinSize,
  ArrayUnique,
  IsArray,
  IsIn,
  IsInt,
  IsObject,
  Max,
  Min,
  ValidateNested,
} from 'class-validator';

import { JointSummaryDto } from './jointSummary.dto';
import { HiddenMetricDto, MetricReadingDto } from './metric.dto';

export class ReportRequestDto implements ReportRequest {
  @IsIn(SHOT_TYPE_IDS)
  shotTypeId!: ShotTypeId;

  @IsIn(ANGLES)
  angle!: Angle;

  @Max(MAX_WINDOW_MS)
  @Min(MIN_WINDOW_MS)
  @IsInt()
  trimLengthMs!: number;

  // ValidateNested alone would accept an array in place of an item, hence IsObject.
  @ValidateNested()
  @ArrayUnique(getItemMetric)
  @IsObject({ each: true })
  @ArrayMaxSize(METRICS.length)
  @ArrayMinSize(METRICS.length)
  @IsArray()
  @Type(() => MetricReadingDto)
  readings!: MetricReadingDto[];

  @ValidateNested()
  @ArrayUnique(getItemMetric)
  @IsObject({ each: true })
  @ArrayMaxSize(METRICS.length)
  @IsArray()
  @Type(() => HiddenMetricDto)
  hidden!: HiddenMetricDto[];

  @ValidateNested()
  @IsObject()
  @Type(() => JointSummaryDto)
  jointSummary!: JointSummaryDto;
}

function getItemMetric(item: { metric?: unknown } | null): unknown {
  return item?.metric;
}
