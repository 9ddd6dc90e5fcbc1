import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import Icon from './Icon';
import InputBox from './InputBox';

export default function SearchField({ label, ...inputProps }) {
  return (
    <View style={styles.field}>
      <InputBox
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        style={styles.input}
        {...inputProps}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size={20} color="textMuted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { minHeight: 48, paddingLeft: 44, borderRadius: RADII.card },
  icon: { position: 'absolute', left: SPACING.page, pointerEvents: 'none' },
});
