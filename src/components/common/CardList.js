import { SectionList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { getCardStyle } from './Card';
import SectionHeading from './SectionHeading';

/**
 * A virtualized list whose `sections`, each `{key, title, note, data}`, are cards under headings.
 * `renderRow(item)` renders the content of one row.
 */
export default function CardList({
  renderRow,
  emptyState,
  bottomInset = 0,
  List = SectionList,
  ...listProps
}) {
  const colors = useColors();
  return (
    <List
      renderItem={({ item, index, section }) => (
        <View style={getCardStyle(colors, index, section.data.length)}>{renderRow(item)}</View>
      )}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.title} note={section.note} style={styles.heading} />
      )}
      ListEmptyComponent={emptyState && <View style={styles.emptyState}>{emptyState}</View>}
      stickySectionHeadersEnabled={false}
      initialNumToRender={10}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + 24 }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingTop: 4 },
  heading: { marginTop: 0, marginBottom: 0, paddingTop: 18, paddingBottom: 8 },
  emptyState: { marginTop: SPACING.cardGap },
});
