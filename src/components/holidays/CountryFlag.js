import { StyleSheet, Text } from 'react-native';
import IconTile from '../common/IconTile';

// A flag emoji is the country's two letters as Unicode regional indicator symbols.
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export default function CountryFlag({ alpha2 }) {
  if (alpha2 === null) return <IconTile icon="globe-outline" tone="text" />;
  const codePoints = Array.from(
    alpha2,
    (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
  );
  return (
    <IconTile tone="text">
      <Text allowFontScaling={false} style={styles.flag}>
        {String.fromCodePoint(...codePoints)}
      </Text>
    </IconTile>
  );
}

const styles = StyleSheet.create({
  flag: { fontSize: 26 },
});
