import { FAULTS, getShotType, searchFaults } from '@sideon/core/catalog/catalog';
import { METRIC_LABELS } from '@sideon/core/catalog/labels';
import type { ShotTypeId } from '@sideon/core/catalog/types';
import { type ReactElement, useState } from 'react';
import {
  FlatList,
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '~/atoms/Button';
import { MessageState } from '~/components/feedback/MessageState';
import { FaultRow } from '~/components/library/FaultRow';
import { SearchField } from '~/components/library/SearchField';
import { ShotCards } from '~/components/library/ShotCards';
import { useHittingHand } from '~/hooks/useHittingHand';
import { HEADER_HEIGHT, listContentStyle, spacing } from '~/theme/layout';

const SCROLL_PROPS = {
  contentContainerStyle: listContentStyle,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;

interface LibraryViewProps {
  onOpenShot: (shotTypeId: ShotTypeId) => void;
  onOpenFault: (faultId: string) => void;
}

export function LibraryView({ onOpenShot, onOpenFault }: LibraryViewProps): ReactElement {
  const [query, setQuery] = useState('');
  const hittingHand = useHittingHand();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top + HEADER_HEIGHT}
      style={styles.library}>
      <View style={styles.search}>
        <SearchField label={`Search ${FAULTS.length} faults`} value={query} onChange={setQuery} />
      </View>
      {query.trim() === '' ? (
        <ScrollView {...SCROLL_PROPS}>
          <ShotCards hittingHand={hittingHand} onOpen={onOpenShot} />
        </ScrollView>
      ) : (
        <FlatList
          {...SCROLL_PROPS}
          data={searchFaults(query)}
          renderItem={({ item: fault }) => (
            <FaultRow
              fault={fault}
              caption={`${getShotType(fault.shotTypeId).name} · ${METRIC_LABELS[fault.metric]}`}
              hittingHand={hittingHand}
              onPress={() => {
                // The stack would otherwise reopen the keyboard on the way back.
                Keyboard.dismiss();
                onOpenFault(fault.id);
              }}
            />
          )}
          ListEmptyComponent={
            <MessageState
              icon="magnify-close"
              title="No fault has that name"
              message="Try one word, such as “legs”, “late” or “backswing”.">
              <Button label="Browse all shots" variant="outlined" onPress={() => setQuery('')} />
            </MessageState>
          }
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  library: { flex: 1 },
  search: { paddingHorizontal: spacing.edge, paddingVertical: spacing.xs },
});
