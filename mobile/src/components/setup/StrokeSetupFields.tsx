import { getShotType } from '@sideon/core/catalog/catalog';
import { ANGLE_LABELS } from '@sideon/core/catalog/labels';
import { ANGLES, type ShotTypeId } from '@sideon/core/catalog/types';
import { getMetricsHiddenByAngle } from '@sideon/core/metrics/getMetricsHiddenByAngle';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShotTypeGrid } from './ShotTypeGrid';

import { AppText } from '~/atoms/AppText';
import { Notice } from '~/components/feedback/Notice';
import { SegmentedControl } from '~/components/input/SegmentedControl';
import { spacing } from '~/theme/layout';
import { describeAngleCoverage } from '~/utils/text/angleText';

const HAND_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
] as const;

const GRIP_OPTIONS = [
  { value: false, label: 'One hand' },
  { value: true, label: 'Two hands' },
] as const;

interface StrokeSetupFieldsProps {
  setup: StrokeSetup;
  onChange: (setup: StrokeSetup) => void;
}

export function StrokeSetupFields({ setup, onChange }: StrokeSetupFieldsProps): ReactElement {
  const { shotTypeId, angle, hittingHand, isTwoHanded } = setup;
  const { bestAngle } = getShotType(shotTypeId);
  const angleOptions = ANGLES.map((value) => ({
    value,
    label: value === bestAngle ? `${ANGLE_LABELS[value]} · best` : ANGLE_LABELS[value],
  }));
  const isAnyMetricHidden = getMetricsHiddenByAngle(angle).length > 0;

  function changeShotType(nextShotTypeId: ShotTypeId): void {
    onChange({
      ...setup,
      shotTypeId: nextShotTypeId,
      isTwoHanded: isTwoHanded && nextShotTypeId === 'backhand_drive',
    });
  }

  return (
    <View style={styles.fields}>
      <Field title="Which shot?">
        <ShotTypeGrid value={shotTypeId} hittingHand={hittingHand} onChange={changeShotType} />
      </Field>
      {shotTypeId === 'backhand_drive' && (
        <Field title="Hands on the paddle">
          <SegmentedControl
            label="Hands on the paddle"
            options={GRIP_OPTIONS}
            value={isTwoHanded}
            onChange={(value) => onChange({ ...setup, isTwoHanded: value })}
          />
        </Field>
      )}
      <Field title="Camera angle">
        <SegmentedControl
          label="Camera angle"
          options={angleOptions}
          value={angle}
          onChange={(value) => onChange({ ...setup, angle: value })}
        />
        <Notice
          icon={isAnyMetricHidden ? 'eye-off-outline' : 'eye-outline'}
          color={isAnyMetricHidden ? 'warning' : 'textMuted'}
          message={describeAngleCoverage(shotTypeId, angle)}
        />
      </Field>
      <Field title="Paddle hand">
        <SegmentedControl
          label="Paddle hand"
          options={HAND_OPTIONS}
          value={hittingHand}
          onChange={(value) => onChange({ ...setup, hittingHand: value })}
        />
      </Field>
    </View>
  );
}

function Field({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  field: { gap: spacing.sm },
});
