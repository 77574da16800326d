import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '~/atoms/Button';
import { Screen } from '~/components/layout/Screen';
import { WordmarkHeader } from '~/components/layout/WordmarkHeader';
import { FilmingIllustration } from '~/components/onboarding/FilmingIllustration';
import { OnboardingPanel } from '~/components/onboarding/OnboardingPanel';
import { PageDots } from '~/components/onboarding/PageDots';
import { ReportIllustration } from '~/components/onboarding/ReportIllustration';
import { ScopeIllustration } from '~/components/onboarding/ScopeIllustration';
import { useOnboarding } from '~/hooks/useOnboarding';

const ONBOARDING_PANELS = [
  {
    title: 'Film one shot from the side',
    message:
      'Prop your phone at hip height, 4 to 5 steps away, on the side where you meet the ball. Ten seconds is enough.',
    illustration: <FilmingIllustration />,
  },
  {
    title: 'We read your body',
    message: 'If the camera hid something, we say so. We never guess.',
    illustration: <ScopeIllustration />,
  },
  {
    title: 'No score. Ever.',
    message:
      "A number can't tell you what to change. You get plain words about what your body did.",
    illustration: <ReportIllustration />,
  },
];

export function OnboardingScreen(): ReactElement {
  const pagerRef = useRef<ScrollView>(null);
  const { panelIndex, panelWidth, handleScroll, showNextPanel, finishOnboarding } =
    useOnboarding(pagerRef);
  const isLastPanel = panelIndex === ONBOARDING_PANELS.length - 1;

  return (
    <Screen
      layout="fill"
      header={
        <WordmarkHeader>
          {!isLastPanel && <Button label="Skip" variant="text" onPress={finishOnboarding} />}
        </WordmarkHeader>
      }
      footer={
        <>
          <PageDots pageCount={ONBOARDING_PANELS.length} pageIndex={panelIndex} />
          <Button
            label={isLastPanel ? 'Get started' : 'Next'}
            onPress={isLastPanel ? finishOnboarding : showNextPanel}
          />
        </>
      }>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}>
        {ONBOARDING_PANELS.map((panel, index) => (
          <OnboardingPanel
            key={panel.title}
            {...panel}
            width={panelWidth}
            isCurrent={index === panelIndex}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
