import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { ConfirmDialog } from '~/components/dialog/ConfirmDialog';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { Section } from '~/components/layout/Section';
import { MenuList } from '~/components/list/MenuList';
import { MembershipCard } from '~/components/membership/MembershipCard';
import { useSettings } from '~/hooks/useSettings';
import type { ScreenProps } from '~/navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const settings = useSettings();
  const { manageSubscription, restore, clearAllData, setIsConfirmingClear } = settings;

  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <Section label="Membership" color="textMuted">
        <MembershipCard
          entitlement={settings.entitlement}
          onJoin={() => navigation.navigate('Paywall')}
        />
        <MenuList
          items={[
            {
              label: 'Manage subscription',
              icon: 'credit-card-outline',
              trailingIcon: 'open-in-new',
              isBusy: manageSubscription.isRunning,
              onPress: manageSubscription.run,
            },
            {
              label: 'Restore purchases',
              icon: 'restore',
              isBusy: restore.isRunning,
              onPress: restore.run,
            },
          ]}
        />
      </Section>
      <Section label="The app" color="textMuted">
        <MenuList
          items={[
            {
              label: 'About SideOn',
              icon: 'information-outline',
              trailingIcon: 'chevron-right',
              onPress: () => navigation.navigate('About'),
            },
          ]}
        />
      </Section>
      <Section label="Your data" color="textMuted">
        <MenuList
          items={[
            {
              label: 'Clear all data',
              icon: 'trash-can-outline',
              isDestructive: true,
              isBusy: clearAllData.isRunning,
              onPress: () => setIsConfirmingClear(true),
            },
          ]}
        />
        <AppText variant="caption" color="textMuted">
          Your videos and reports are kept only on this phone.
        </AppText>
      </Section>
      <ConfirmDialog
        isVisible={settings.isConfirmingClear}
        title="Clear all data?"
        message="Every video, report and setting is removed from SideOn for good. This does not cancel your subscription: use Manage subscription for that."
        confirmLabel="Clear everything"
        onConfirm={clearAllData.run}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
