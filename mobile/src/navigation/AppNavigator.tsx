import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { RouteParameters } from './types';

import { useSettingsStore } from '~/hooks/useStores';
import { AboutScreen } from '~/screens/AboutScreen';
import { AnalysisDetailScreen } from '~/screens/AnalysisDetailScreen';
import { CaptureScreen } from '~/screens/CaptureScreen';
import { ComparisonScreen } from '~/screens/ComparisonScreen';
import { CorrectionScreen } from '~/screens/CorrectionScreen';
import { FaultDetailScreen } from '~/screens/FaultDetailScreen';
import { FaultListScreen } from '~/screens/FaultListScreen';
import { HomeScreen } from '~/screens/HomeScreen';
import { LegalDocumentScreen } from '~/screens/LegalDocumentScreen';
import { LicenseListScreen } from '~/screens/LicenseListScreen';
import { LicenseTextScreen } from '~/screens/LicenseTextScreen';
import { OnboardingScreen } from '~/screens/OnboardingScreen';
import { PaywallScreen } from '~/screens/PaywallScreen';
import { ProcessingScreen } from '~/screens/ProcessingScreen';
import { SettingsScreen } from '~/screens/SettingsScreen';
import { ShotPickerScreen } from '~/screens/ShotPickerScreen';
import { TrimScreen } from '~/screens/TrimScreen';
import { navigationTheme } from '~/theme/libraryThemes';

const Stack = createStackNavigator<RouteParameters>();

/** iOS's swipe-back gesture would compete with the scrubbers that reach the screen's edge. */
const SCRUBBER_SCREEN_OPTIONS = { gestureEnabled: false };

export function AppNavigator(): ReactElement {
  const hasCompletedOnboarding = useSettingsStore((state) => state.settings.hasCompletedOnboarding);
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="FaultList" component={FaultListScreen} />
            <Stack.Screen name="FaultDetail" component={FaultDetailScreen} />
            <Stack.Screen name="ShotPicker" component={ShotPickerScreen} />
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="Trim" component={TrimScreen} options={SCRUBBER_SCREEN_OPTIONS} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Processing" component={ProcessingScreen} />
            <Stack.Screen
              name="AnalysisDetail"
              component={AnalysisDetailScreen}
              options={SCRUBBER_SCREEN_OPTIONS}
            />
            <Stack.Screen
              name="Correction"
              component={CorrectionScreen}
              options={SCRUBBER_SCREEN_OPTIONS}
            />
            <Stack.Screen
              name="Comparison"
              component={ComparisonScreen}
              options={SCRUBBER_SCREEN_OPTIONS}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
            <Stack.Screen name="LicenseList" component={LicenseListScreen} />
            <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
