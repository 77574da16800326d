import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { Section } from '~/components/layout/Section';
import type { ScreenProps } from '~/navigation/types';
import { LEGAL_DOCUMENTS } from '~/utils/text/legalDocuments';

export function LegalDocumentScreen({
  navigation,
  route,
}: ScreenProps<'LegalDocument'>): ReactElement {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.documentId];

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <AppText variant="subheading">{summary}</AppText>
      {sections.map(({ heading, text }) => (
        <Section key={heading} label={heading}>
          <AppText selectable>{text}</AppText>
        </Section>
      ))}
    </Screen>
  );
}
