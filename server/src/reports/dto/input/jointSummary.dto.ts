import { HANDS, type Hand } from '@sideon/core/catalog/types';
import { MEASUREMENT_NAMES, type Measurements } from '@sideon/core/metrics/types';
import type { JointSummary } from '@sideon/core/report/types';
import { Type } from 'class-transformer';
import { IsBoolean, IsIn, IsObject, ValidateNested } from 'class-validator';

import { IsFiniteNumberOrNull } from './isFiniteNumberOrNull';

// Its fields come from MEASUREMENT_NAMES, so a new measurement needs no change here.
class MeasurementsDto {}
for (const name of MEASUREMENT_NAMES) {
  IsFiniteNumberOrNull()(MeasurementsDto.prototype, name);
}

export class JointSummaryDto implements JointSummary {
  @IsIn(HANDS)
  hittingHand!: Hand;

  @IsBoolean()
  isTwoHanded!: boolean;

  @IsObject()
  @ValidateNested()
  @Type(() => MeasurementsDto)
  measurements!: Measurements;
}
