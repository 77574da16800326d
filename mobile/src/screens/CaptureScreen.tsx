import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { LoadingState } from '~/components/feedback/LoadingState';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { useCameraPermission } from '~/hooks/useCameraPermission';
import { useOpenAppSettings } from '~/hooks/useOpenAppSettings';
import type { ScreenProps } from '~/navigation/types';
import { CameraProblemView } from '~/views/CameraProblemView';
import { CameraSessionView } from '~/views/CameraSessionView';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { setup } = route.params;
  const { permission, requestPermission } = useCameraPermission();
  const openAppSettings = useOpenAppSettings();
  const goBack = (): void => navigation.goBack();

  if (permission === null) {
    return (
      <Screen header={<ScreenHeader title="Film it" onBack={goBack} />}>
        <LoadingState label="Opening the camera…" />
      </Screen>
    );
  }
  if (permission === 'granted') {
    return <CameraSessionView setup={setup} onClose={goBack} />;
  }
  return (
    <CameraProblemView problem="permission_denied" setup={setup} onBack={goBack}>
      {permission === 'requestable' && (
        <Button label="Ask me again" variant="text" onPress={requestPermission} />
      )}
      <Button label="Open settings" icon="cog-outline" onPress={openAppSettings} />
    </CameraProblemView>
  );
}
