import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { AnalysisScope } from '~/components/analysis/AnalysisScope';
import { SwingSequence } from '~/components/figure/SwingSequence';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { Section } from '~/components/layout/Section';
import { MenuList } from '~/components/list/MenuList';
import type { ScreenProps } from '~/navigation/types';
import { LEGAL_DOCUMENTS } from '~/utils/text/legalDocuments';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />}>
      <SwingSequence height={112} />
      <AppText>
        SideOn finds your joints in each frame and tells you what your body did. It never grades
        you, and every report says what the camera hid.
      </AppText>
      <AnalysisScope />
      <Section label="Privacy" icon="shield-lock-outline">
        <AppText>
          Your video never leaves your phone. Only the shot you chose and measurements such as knee
          bend are sent, to write your report.
        </AppText>
      </Section>
      <Section label="Credits" icon="heart-outline">
        <AppText>
          Joints are found by Google's BlazePose model, under the Apache License 2.0. The typefaces
          are Orbitron and Poppins, under the SIL Open Font License.
        </AppText>
      </Section>
      <MenuList
        items={[
          {
            label: LEGAL_DOCUMENTS.privacy.title,
            icon: 'shield-lock-outline',
            trailingIcon: 'chevron-right',
            onPress: () => navigation.navigate('LegalDocument', { documentId: 'privacy' }),
          },
          {
            label: LEGAL_DOCUMENTS.terms.title,
            icon: 'file-document-outline',
            trailingIcon: 'chevron-right',
            onPress: () => navigation.navigate('LegalDocument', { documentId: 'terms' }),
          },
          {
            label: 'Licences',
            icon: 'license',
            trailingIcon: 'chevron-right',
            onPress: () => navigation.navigate('LicenseList'),
          },
        ]}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        SideOn {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
