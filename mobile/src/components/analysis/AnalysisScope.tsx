import { METRIC_LABELS } from '@sideon/core/catalog/labels';
import { METRICS } from '@sideon/core/catalog/types';
import type { ReactElement } from 'react';

import { Chip } from '~/atoms/Chip';
import { ChipRow } from '~/components/layout/ChipRow';
import { Section } from '~/components/layout/Section';

const UNREAD_SUBJECTS = ['Paddle face', 'Spin', 'Where the ball lands'];

/** What the app reads and what it does not. */
export function AnalysisScope(): ReactElement {
  return (
    <>
      <Section label="What we read" icon="eye-outline" color="success">
        <ChipRow>
          {METRICS.map((metric) => (
            <Chip key={metric} label={METRIC_LABELS[metric]} color="text" />
          ))}
        </ChipRow>
      </Section>
      <Section label="What we don't" icon="eye-off-outline" color="textMuted">
        <ChipRow>
          {UNREAD_SUBJECTS.map((subject) => (
            <Chip key={subject} label={subject} color="textMuted" icon="close" />
          ))}
        </ChipRow>
      </Section>
    </>
  );
}
