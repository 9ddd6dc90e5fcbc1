import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';

/** `tiles` is a list of `{icon, tone}`. `actions` is a list of `{label, onPress}`, primary first. */
export default function EmptyState({ tiles, title, message, actions = [] }) {
  return (
    <Card style={styles.card}>
      <View style={styles.tiles}>
        {tiles.map(({ icon, tone }) => (
          <IconTile key={icon} icon={icon} tone={tone} />
        ))}
      </View>
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'primary' : 'secondary'}
              {...action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 20, paddingTop: 28 },
  tiles: { flexDirection: 'row', justifyContent: 'center', gap: 8, marginBottom: 12 },
  actions: { gap: 8, marginTop: 14 },
});
