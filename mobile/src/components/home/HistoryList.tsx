import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { AnalysisRow } from '~/components/analysis/AnalysisRow';
import type { Analysis } from '~/services/analysis/types';
import { colors } from '~/theme/colors';
import { listContentStyle, radii, spacing } from '~/theme/layout';

const DELETE_BUTTON_WIDTH = 88;
const OPEN_ROW_OFFSET = -(DELETE_BUTTON_WIDTH + spacing.sm);
/** The library's 2 points would take a slightly diagonal tap or scroll for a swipe. */
const SWIPE_START_DISTANCE = 10;

interface HistoryListProps {
  analyses: Analysis[];
  header: ReactElement;
  onOpen: (analysis: Analysis) => void;
  onDelete: (analysisId: string) => void;
}

export function HistoryList({
  analyses,
  header,
  onOpen,
  onDelete,
}: HistoryListProps): ReactElement {
  const [swipedId, setSwipedId] = useState<string | null>(null);

  return (
    <SwipeListView
      data={analyses}
      extraData={swipedId}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      contentContainerStyle={listContentStyle}
      renderItem={({ item }) => (
        <SwipeableRow
          analysis={item}
          // The list closes a swiped row on a press, and that press should do nothing more.
          onPress={() => item.id !== swipedId && onOpen(item)}
          onDelete={() => onDelete(item.id)}
        />
      )}
      renderHiddenItem={({ item }, rowsById) => (
        <DeleteButton
          isRevealed={item.id === swipedId}
          onPress={() => {
            rowsById[item.id].closeRow();
            onDelete(item.id);
          }}
        />
      )}
      onRowOpen={(id) => setSwipedId(id)}
      onRowClose={(id) => setSwipedId((currentId) => (currentId === id ? null : currentId))}
      rightOpenValue={OPEN_ROW_OFFSET}
      directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
      disableRightSwipe
      // The library measures a row once, but its height changes with its status text.
      disableHiddenLayoutCalculation
    />
  );
}

/** The opaque ground keeps the delete button from showing through a pressed row. */
function SwipeableRow(props: Parameters<typeof AnalysisRow>[0]): ReactElement {
  return (
    <View style={styles.rowGround}>
      <AnalysisRow {...props} />
    </View>
  );
}

interface DeleteButtonProps {
  isRevealed: boolean;
  onPress: () => void;
}

function DeleteButton({ isRevealed, onPress }: DeleteButtonProps): ReactElement {
  return (
    <Touchable aria-hidden={!isRevealed} onPress={onPress} style={styles.deleteButton}>
      <Icon name="trash-can-outline" color="background" size={24} />
      <AppText variant="captionStrong" color="background">
        Delete
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rowGround: { borderRadius: radii.card, backgroundColor: colors.background },
  deleteButton: {
    flex: 1,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: DELETE_BUTTON_WIDTH,
    // Keeps the red from fringing the row's rounded corners.
    margin: 1,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
