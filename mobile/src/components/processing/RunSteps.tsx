import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { useAnalysisStore } from '~/hooks/useStores';
import type { Analysis } from '~/services/analysis/types';
import type { RunProgress } from '~/stores/types';
import { colors } from '~/theme/colors';
import { spacing } from '~/theme/layout';
import { formatTimeLeft } from '~/utils/text/formatDuration';

const BAR_HEIGHT = 8;

const STEP_STYLES = {
  waiting: { icon: 'circle-outline', iconColor: 'textMuted', textColor: 'textMuted' },
  active: { icon: 'progress-clock', iconColor: 'accent', textColor: 'text' },
  done: { icon: 'check-circle-outline', iconColor: 'success', textColor: 'textMuted' },
} as const;

interface StepProps {
  state: keyof typeof STEP_STYLES;
  label: string;
  remainingMs?: number | null;
}

function Step({ state, label, remainingMs = null }: StepProps): ReactElement {
  const { icon, iconColor, textColor } = STEP_STYLES[state];
  return (
    <View accessible style={styles.step}>
      <Icon name={icon} color={iconColor} size={24} />
      <View style={styles.stepText}>
        <AppText color={textColor}>{label}</AppText>
        {remainingMs !== null && (
          <AppText variant="caption" color="textMuted">
            {formatTimeLeft(remainingMs)}
          </AppText>
        )}
      </View>
    </View>
  );
}

function getTitle(isWriting: boolean, progress: RunProgress | undefined): string {
  if (isWriting) {
    return 'Almost there';
  }
  return progress?.stage === 'refining' ? 'Reading your swing' : 'Finding your joints';
}

function getFrameLabel(progress: RunProgress | undefined): string {
  if (!progress) {
    return 'Opening your clip';
  }
  const noun = progress.stage === 'refining' ? 'Swing frame' : 'Frame';
  return `${noun} ${progress.completedFrameCount} of ${progress.totalFrameCount}`;
}

/** The only subscriber to a run's progress, so that an update renders nothing else. */
export function RunSteps({ analysis }: { analysis: Analysis }): ReactElement {
  const progress = useAnalysisStore((state) => state.progressById[analysis.id]);
  const isMotionReduced = useReducedMotion();
  const isWriting = analysis.status !== 'extracting';
  const fraction = isWriting ? 1 : (progress?.completedFraction ?? 0);
  const title = getTitle(isWriting, progress);

  return (
    <View style={styles.steps}>
      <AppText role="heading" aria-live="polite" variant="displayMedium" color="accent" isGlowing>
        {title}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}>
        <Bar
          progress={fraction}
          indeterminate={isWriting && !isMotionReduced}
          animated={!isMotionReduced}
          // Extraction keeps the JavaScript thread busy.
          useNativeDriver
          width={null}
          height={BAR_HEIGHT}
          borderWidth={0}
          borderRadius={BAR_HEIGHT / 2}
          color={colors.accent}
          unfilledColor={colors.border}
        />
      </View>
      {isWriting ? (
        <Step state="done" label="Joints found" />
      ) : (
        <Step state="active" label={getFrameLabel(progress)} remainingMs={progress?.remainingMs} />
      )}
      <Step state={isWriting ? 'active' : 'waiting'} label="Writing your report" />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stepText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
