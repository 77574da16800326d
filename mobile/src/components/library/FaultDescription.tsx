import { METRIC_LABELS } from '@sideon/core/catalog/labels';
import type { Fault, Hand } from '@sideon/core/catalog/types';
import type { ReactElement } from 'react';

import { FaultFigures } from './FaultFigures';

import { AppText } from '~/atoms/AppText';
import { Chip } from '~/atoms/Chip';
import { ChipRow } from '~/components/layout/ChipRow';
import { Section } from '~/components/layout/Section';
import { ANGLE_PHRASES } from '~/utils/text/angleText';

interface FaultDescriptionProps {
  fault: Fault;
  hittingHand: Hand;
}

export function FaultDescription({ fault, hittingHand }: FaultDescriptionProps): ReactElement {
  return (
    <>
      <AppText role="heading" variant="headline">
        {fault.name}
      </AppText>
      <ChipRow>
        <Chip icon="camera-outline" label={`Film ${ANGLE_PHRASES[fault.revealingAngle]}`} />
        <Chip label={METRIC_LABELS[fault.metric]} />
      </ChipRow>
      <FaultFigures fault={fault} hittingHand={hittingHand} />
      <Section label="Where to spot it" icon="eye-outline">
        <AppText>{fault.whereToSpot}</AppText>
      </Section>
      <Section label="How to fix it" icon="wrench-outline">
        <AppText>{fault.howToFix}</AppText>
      </Section>
      <Section label="Drill" icon="timer-outline" color="success">
        <AppText>{fault.drill}</AppText>
        <AppText variant="caption" color="success">
          {fault.drillSummary}
        </AppText>
      </Section>
    </>
  );
}
