import { getShotType } from '@sideon/core/catalog/catalog';
import { ANGLE_LABELS } from '@sideon/core/catalog/labels';
import type { Hand } from '@sideon/core/catalog/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { StrokeSetupFields } from './StrokeSetupFields';

import { Chip } from '~/atoms/Chip';
import { Touchable } from '~/atoms/Touchable';
import { BottomSheet } from '~/components/dialog/BottomSheet';

const HAND_LABELS: Record<Hand, string> = { left: 'Left hand', right: 'Right hand' };

interface SetupSummaryProps {
  setup: StrokeSetup;
  onChange: (setup: StrokeSetup) => void;
}

/** Names the shot, angle and hand over a video, and opens a sheet that edits them. */
export function SetupSummary({ setup, onChange }: SetupSummaryProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const labels = [
    getShotType(setup.shotTypeId).name,
    ANGLE_LABELS[setup.angle],
    HAND_LABELS[setup.hittingHand],
  ];

  return (
    <>
      <Touchable
        aria-label={`Change: ${labels.join(', ')}`}
        onPress={() => setIsEditing(true)}
        style={styles.button}>
        <Chip label={labels.join(' · ')} icon="pencil-outline" isOverVideo />
      </Touchable>
      <BottomSheet
        isVisible={isEditing}
        title="In this clip"
        dismissLabel="Done"
        onDismiss={() => setIsEditing(false)}>
        <StrokeSetupFields setup={setup} onChange={onChange} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', justifyContent: 'center' },
});
