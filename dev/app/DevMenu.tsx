import { type ReactElement, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type StoreApi, useStore } from 'zustand';

import { DevOptionGroup } from './DevOptionGroup';
import { type DevSettings, WRITER_MODES } from './devSettings';
import { FAKE_BILLING_STATES } from '../standIns/FakeBilling';

import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { colors } from '~/theme/colors';
import { radii } from '~/theme/layout';

const NETWORK_STATES = ['online', 'offline'] as const;

/** A phone uses its real connection, which airplane mode switches. */
const HAS_NETWORK_SWITCH = Platform.OS === 'web';

interface DevMenuProps {
  settingsStore: StoreApi<DevSettings>;
}

/** A handle on the right edge that opens the switches of the stand-ins over the app. */
export function DevMenu({ settingsStore }: DevMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { billingState, isOnline, writerMode } = useStore(settingsStore);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.handleTarget}>
        <View style={styles.handle} />
      </Pressable>
    );
  }
  return (
    <View role="dialog" aria-label="Dev menu" style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <Screen header={<ScreenHeader title="Dev menu" onBack={() => setIsOpen(false)} />}>
          <DevOptionGroup
            label="Billing"
            options={FAKE_BILLING_STATES}
            selectedOption={billingState}
            onSelect={(option) => settingsStore.setState({ billingState: option })}
          />
          {HAS_NETWORK_SWITCH && (
            <DevOptionGroup
              label="Network"
              options={NETWORK_STATES}
              selectedOption={isOnline ? 'online' : 'offline'}
              onSelect={(option) => settingsStore.setState({ isOnline: option === 'online' })}
            />
          )}
          <DevOptionGroup
            label="Report writer"
            options={WRITER_MODES}
            selectedOption={writerMode}
            onSelect={(option) => settingsStore.setState({ writerMode: option })}
          />
        </Screen>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screens' edge padding, so that it covers none of the app's controls.
  handleTarget: {
    position: 'absolute',
    right: 0,
    top: '72%',
    width: 14,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 4, height: 36, borderRadius: radii.pill, backgroundColor: colors.border },
});
