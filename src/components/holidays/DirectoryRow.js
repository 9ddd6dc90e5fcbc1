import { StyleSheet, View } from 'react-native';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

/** A country or region. `importNote` marks it as already imported. */
export default function DirectoryRow({ detail, importNote, ...rowProps }) {
  const trailing = (
    <View style={styles.trailing}>
      {importNote && <Icon name="checkmark-circle" color="green" />}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </View>
  );
  return <ListRow details={[detail, importNote]} trailing={trailing} {...rowProps} />;
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
