import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterActions } from './FooterActions';

import { CourtBackdrop } from '~/atoms/CourtBackdrop';
import { colors } from '~/theme/colors';
import { spacing } from '~/theme/layout';

interface ScreenProps {
  header?: ReactNode;
  /** Buttons that stay at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** 'scroll' pads and scrolls the children; 'fill' leaves both to them. */
  layout?: 'scroll' | 'fill';
  children: ReactNode;
}

/** Owns the backdrop, the safe areas and scrolling. */
export function Screen({ header, footer, layout = 'scroll', children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <CourtBackdrop />
      {header}
      {layout === 'scroll' ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <FooterActions>{footer}</FooterActions>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
