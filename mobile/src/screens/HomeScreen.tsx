import { type ReactElement, useState } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { type HomeTab, HomeTabBar } from '~/components/home/HomeTabBar';
import { Screen } from '~/components/layout/Screen';
import { WordmarkHeader } from '~/components/layout/WordmarkHeader';
import { useAndroidBack } from '~/hooks/useAndroidBack';
import type { ScreenProps } from '~/navigation/types';
import { HistoryView } from '~/views/HistoryView';
import { LibraryView } from '~/views/LibraryView';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const [tab, setTab] = useState<HomeTab>('history');
  useAndroidBack(tab === 'library', () => setTab('history'));

  return (
    <Screen
      layout="fill"
      header={
        <WordmarkHeader>
          <IconButton
            icon="cog-outline"
            label="Settings"
            color="textMuted"
            onPress={() => navigation.navigate('Settings')}
          />
        </WordmarkHeader>
      }>
      {tab === 'history' ? (
        <HistoryView
          onNewAnalysis={() => navigation.navigate('ShotPicker')}
          onFilmAgain={(setup) => navigation.navigate('Capture', { setup })}
          onOpenReport={(analysisId) => navigation.navigate('AnalysisDetail', { analysisId })}
        />
      ) : (
        <LibraryView
          onOpenShot={(shotTypeId) => navigation.navigate('FaultList', { shotTypeId })}
          onOpenFault={(faultId) => navigation.navigate('FaultDetail', { faultId })}
        />
      )}
      <HomeTabBar selectedTab={tab} onSelect={setTab} />
    </Screen>
  );
}
