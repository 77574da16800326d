import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import type { ScreenProps } from '~/navigation/types';
import { listContentStyle } from '~/theme/layout';
import { splitIntoParagraphs } from '~/utils/text/splitIntoParagraphs';

export function LicenseTextScreen({ navigation, route }: ScreenProps<'LicenseText'>): ReactElement {
  const { name, text } = route.params.notice;

  return (
    <Screen layout="fill" header={<ScreenHeader title="Licence" onBack={navigation.goBack} />}>
      <FlatList
        data={splitIntoParagraphs(text)}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <AppText role="heading" variant="subheading">
            {name}
          </AppText>
        }
        renderItem={({ item: paragraph }) => <AppText>{paragraph}</AppText>}
      />
    </Screen>
  );
}
