import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { SectionLabel } from '~/atoms/SectionLabel';
import { DeleteAnalysisDialog } from '~/components/dialog/DeleteAnalysisDialog';
import { LoadingState } from '~/components/feedback/LoadingState';
import { MessageState } from '~/components/feedback/MessageState';
import { SwingSequence } from '~/components/figure/SwingSequence';
import { HistoryList } from '~/components/home/HistoryList';
import { NextFixCard } from '~/components/home/NextFixCard';
import { FooterActions } from '~/components/layout/FooterActions';
import { useHistory } from '~/hooks/useHistory';
import { useNextFix } from '~/hooks/useNextFix';
import { useOpenAnalysis } from '~/hooks/useOpenAnalysis';
import { listContentStyle, spacing } from '~/theme/layout';

interface HistoryViewProps {
  onNewAnalysis: () => void;
  onFilmAgain: (setup: StrokeSetup) => void;
  onOpenReport: (analysisId: string) => void;
}

export function HistoryView({
  onNewAnalysis,
  onFilmAgain,
  onOpenReport,
}: HistoryViewProps): ReactElement {
  const history = useHistory();
  const nextFix = useNextFix();
  const openAnalysis = useOpenAnalysis();

  if (history.loadStatus === 'loading') {
    return <LoadingState label="Loading your shots" />;
  }
  if (history.loadStatus === 'failed') {
    return <HistoryError onRetry={history.reloadAnalyses} />;
  }

  const listHeader = (
    <View style={styles.listHeader}>
      {nextFix && (
        <NextFixCard
          nextFix={nextFix}
          onOpenReport={() => onOpenReport(nextFix.analysisId)}
          onFilmAgain={() => onFilmAgain(nextFix.setup)}
        />
      )}
      <SectionLabel label="Your shots" color="textMuted" />
    </View>
  );

  return (
    <>
      {history.analyses.length === 0 ? (
        <EmptyHistory />
      ) : (
        <HistoryList
          analyses={history.analyses}
          header={listHeader}
          onOpen={openAnalysis}
          onDelete={history.requestDeletion}
        />
      )}
      <FooterActions>
        <Button label="New analysis" icon="video-plus-outline" onPress={onNewAnalysis} />
      </FooterActions>
      <DeleteAnalysisDialog
        isVisible={history.isConfirmingDeletion}
        onConfirm={history.confirmDeletion}
        onCancel={history.cancelDeletion}
      />
    </>
  );
}

function EmptyHistory(): ReactElement {
  return (
    <ScrollView contentContainerStyle={[listContentStyle, styles.empty]}>
      <SwingSequence height={140} />
      <AppText role="heading" variant="subheading" isCentered style={styles.emptyTitle}>
        No shots yet — film one from the side.
      </AppText>
      <AppText color="textMuted" isCentered>
        Ten seconds is enough. You get one thing to fix first, and a drill for it.
      </AppText>
    </ScrollView>
  );
}

function HistoryError({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <ScrollView contentContainerStyle={listContentStyle}>
      <MessageState
        icon="database-alert-outline"
        color="danger"
        title="We couldn't load your shots"
        message="Nothing has been deleted. If your phone is full, free up some space first.">
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </MessageState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.xl },
  emptyTitle: { paddingHorizontal: '8%' },
  empty: { justifyContent: 'center' },
});
