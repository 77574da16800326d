import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { SectionLabel } from '~/atoms/SectionLabel';
import { Touchable } from '~/atoms/Touchable';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import type { ScreenProps } from '~/navigation/types';
import { colors } from '~/theme/colors';
import { spacing } from '~/theme/layout';
import { LICENSE_SECTIONS } from '~/utils/text/licenseNotices';

/** Fills a tall phone on the first render. */
const INITIAL_ROW_COUNT = 16;

export function LicenseListScreen({ navigation }: ScreenProps<'LicenseList'>): ReactElement {
  return (
    <Screen layout="fill" header={<ScreenHeader title="Licences" onBack={navigation.goBack} />}>
      <SectionList
        sections={LICENSE_SECTIONS}
        keyExtractor={({ name }) => name}
        initialNumToRender={INITIAL_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <AppText variant="subheading">SideOn is built on the work of others.</AppText>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionLabel label={section.title} />
          </View>
        )}
        renderItem={({ item: notice }) => (
          <Touchable
            aria-label={`${notice.name}, ${notice.licenseId}`}
            onPress={() => navigation.navigate('LicenseText', { notice })}
            style={styles.row}>
            <View style={styles.rowText}>
              <AppText variant="bodyStrong">{notice.name}</AppText>
              <AppText variant="caption" color="textMuted">
                {notice.licenseId}
              </AppText>
            </View>
            <Icon name="chevron-right" color="textMuted" size={20} />
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.edge, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  sectionHeader: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  rowText: { flex: 1 },
});
