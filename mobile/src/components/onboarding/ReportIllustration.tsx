import { getFault } from '@sideon/core/catalog/catalog';
import type { ReactElement } from 'react';

import { FaultFigures } from '~/components/library/FaultFigures';
import { Checklist } from '~/components/list/Checklist';

const EXAMPLE_FAULT_ID = 'dink_low_knee_flexion';

const REPORT_PARTS = [
  'What is working, to leave alone',
  'The one thing to fix first',
  'A drill for a wall or an empty court',
];

export function ReportIllustration(): ReactElement {
  return (
    <>
      <FaultFigures fault={getFault(EXAMPLE_FAULT_ID)} hittingHand="right" />
      <Checklist items={REPORT_PARTS} />
    </>
  );
}
