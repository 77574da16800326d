import { METRIC_LABELS } from '@sideon/core/catalog/labels';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Callout } from './Callout';
import { FixStep } from './FixStep';
import { type IssueActions, IssueList } from './IssueList';
import { ReportSection } from './ReportSection';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import type { AnalysisReview } from '~/hooks/useAnalysisReview';
import { spacing } from '~/theme/layout';
import { getFindings, groupByReason } from '~/utils/findings';

interface ReportSectionsProps extends IssueActions {
  review: AnalysisReview;
}

export function ReportSections({ review, ...issueActions }: ReportSectionsProps): ReactElement {
  const { result } = review;
  const { working, issues, fixSteps, drill, hidden } = useMemo(() => getFindings(result), [result]);

  return (
    <>
      <ReportSection label="Working" icon="check-circle-outline" color="success">
        <Card style={styles.list}>
          {working.map((text) => (
            <View key={text} style={styles.workingItem}>
              <Icon name="check" color="success" size={20} />
              <AppText style={styles.workingText}>{text}</AppText>
            </View>
          ))}
        </Card>
      </ReportSection>

      <ReportSection
        label="Issues"
        icon="alert-circle-outline"
        color={issues.length > 0 ? 'warning' : 'textMuted'}>
        {issues.length === 0 && (
          <Callout
            icon={hidden.length === 0 ? 'check-decagram-outline' : 'eye-outline'}
            color={hidden.length === 0 ? 'success' : 'textMuted'}
            title="No issues found"
            message="Nothing in view was clearly off."
          />
        )}
        <IssueList issues={issues} review={review} {...issueActions} />
      </ReportSection>

      <ReportSection label="Fix steps" icon="format-list-numbered">
        {fixSteps.map((text, index) =>
          issues.length > 0 ? (
            <FixStep key={text} stepNumber={index + 1} text={text} isPrimary={index === 0} />
          ) : (
            <Card key={text}>
              <AppText>{text}</AppText>
            </Card>
          )
        )}
      </ReportSection>

      <ReportSection label="Drill" icon="tennis-ball" color="success">
        <Card>
          <AppText>{drill}</AppText>
        </Card>
      </ReportSection>

      <ReportSection label="Camera hid" icon="eye-off-outline" color="textMuted">
        <Card variant="dashed" style={styles.list}>
          {hidden.length === 0 && (
            <AppText color="textMuted">Nothing. The camera saw everything we read.</AppText>
          )}
          {groupByReason(hidden).map(({ metrics, reason }) => (
            <View key={reason} accessible>
              {metrics.map((metric) => (
                <AppText key={metric} variant="bodyStrong">
                  {METRIC_LABELS[metric]}
                </AppText>
              ))}
              <AppText color="textMuted">{reason}</AppText>
            </View>
          ))}
        </Card>
      </ReportSection>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  workingItem: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  workingText: { flex: 1 },
});
