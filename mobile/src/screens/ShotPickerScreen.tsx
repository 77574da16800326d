import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { ImportErrorDialog } from '~/components/dialog/ImportErrorDialog';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { PlacementDiagram } from '~/components/setup/PlacementDiagram';
import { StrokeSetupFields } from '~/components/setup/StrokeSetupFields';
import { useShotPicker } from '~/hooks/useShotPicker';
import { useVideoImport } from '~/hooks/useVideoImport';
import type { ScreenProps } from '~/navigation/types';

export function ShotPickerScreen({ navigation, route }: ScreenProps<'ShotPicker'>): ReactElement {
  const { setup, changeSetup } = useShotPicker(route.params?.setup);
  const { importVideo, isImporting, errorReason, dismissError } = useVideoImport(setup);

  return (
    <Screen
      header={<ScreenHeader title="New analysis" onBack={navigation.goBack} />}
      footer={
        <>
          <Button
            label="Film it"
            icon="record-circle-outline"
            isDisabled={isImporting}
            onPress={() => navigation.navigate('Capture', { setup })}
          />
          <Button
            label="Import a video"
            icon="tray-arrow-down"
            variant="outlined"
            isBusy={isImporting}
            onPress={importVideo}
          />
        </>
      }>
      <StrokeSetupFields setup={setup} onChange={changeSetup} />
      <AppText role="heading" variant="title">
        Where to put the phone
      </AppText>
      <Card>
        <PlacementDiagram setup={setup} />
      </Card>
      <ImportErrorDialog reason={errorReason} onDismiss={dismissError} />
    </Screen>
  );
}
