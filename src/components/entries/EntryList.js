import { useScrollToTop } from 'expo-router';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwipeListView, SwipeRow } from 'react-native-swipe-list-view';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { groupEntriesByMonth } from '../../services/entries';
import { SIZES, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from '../common/AppText';
import { getCardStyle } from '../common/Card';
import CardList from '../common/CardList';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { openEntry } from './entryRoutes';

const DELETE_BUTTON_WIDTH = 88;
// The default of 2 turns a tap that moves slightly into a swipe.
const SWIPE_THRESHOLD = 10;

/** Hidden from screen readers, which get the row's own Delete action instead. */
function DeleteButton({ testID, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.hiddenLayer}>
      <Touchable
        testID={testID}
        tabIndex={-1}
        onPress={onPress}
        style={[styles.deleteButton, { backgroundColor: colors.tints.danger }]}
      >
        <Icon name="trash-outline" color="danger" />
        <AppText variant="captionStrong" color="danger" maxFontSizeMultiplier={1.4}>
          {t('common.delete')}
        </AppText>
      </Touchable>
    </View>
  );
}

/**
 * A virtualized list of sorted `entries` under month headings, with swipe to delete. `Row` renders
 * one entry and takes `{entry, onPress, onDelete}`. Give it a new `key` for a new search or
 * filter, so that it starts at the top and mounts only its first rows.
 */
export default function EntryList({ entries, Row, onDelete, header, emptyState }) {
  const colors = useColors();
  const today = useToday();
  const { formatMonth } = useDateFormatter();
  const sections = useMemo(
    () =>
      groupEntriesByMonth(entries, today).map((section) => ({
        ...section,
        title: formatMonth(section.key),
      })),
    [entries, formatMonth, today],
  );
  const listRef = useRef(null);
  const openRowIdRef = useRef(null);
  useScrollToTop(listRef);

  function handleRowClosed(id) {
    if (openRowIdRef.current === id) openRowIdRef.current = null;
  }

  function renderSwipeRow({ item: entry, index, section }, swipeRowsById) {
    // A tap on a row that shows its Delete button only closes it.
    function handlePress() {
      if (openRowIdRef.current !== entry.id) openEntry(entry);
    }
    function requestDelete() {
      swipeRowsById[entry.id].closeRow();
      onDelete(entry);
    }
    return (
      <SwipeRow
        disableRightSwipe
        disableHiddenLayoutCalculation
        rightOpenValue={-DELETE_BUTTON_WIDTH}
        stopRightSwipe={-DELETE_BUTTON_WIDTH}
        directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
        style={StyleSheet.flatten(getCardStyle(colors, index, section.data.length))}
      >
        <DeleteButton testID={`delete-${entry.title}`} onPress={requestDelete} />
        <Row entry={entry} onPress={handlePress} onDelete={requestDelete} />
      </SwipeRow>
    );
  }

  return (
    <CardList
      List={SwipeListView}
      useSectionList
      listViewRef={listRef}
      sections={sections}
      keyExtractor={(entry) => entry.id}
      renderItem={renderSwipeRow}
      onRowOpen={(id) => {
        openRowIdRef.current = id;
      }}
      onRowDidClose={handleRowClosed}
      ListHeaderComponent={header}
      emptyState={emptyState}
      bottomInset={SIZES.floatingButton + SPACING.cardGap}
    />
  );
}

const styles = StyleSheet.create({
  hiddenLayer: { flex: 1, alignItems: 'flex-end' },
  deleteButton: {
    flex: 1,
    width: DELETE_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
