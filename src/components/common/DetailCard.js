import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import CountdownRing from './CountdownRing';
import GradientCard, { GradientDivider, GradientStat } from './GradientCard';

const MAX_LARGE_TITLE_LENGTH = 32;

/** The gradient card of a detail screen. `stats` is a list of `{value, label}`. */
export default function DetailCard({ title, subtitle, schedule, occurrence, caption, stats = [] }) {
  return (
    <GradientCard isCelebrating={occurrence.status === 'today'}>
      <AppText
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'value' : 'title'}
        color="onGradient"
        align="center"
        role="heading"
      >
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText color="onGradientMuted" align="center">
          {subtitle}
        </AppText>
      )}
      <View style={styles.ring}>
        <CountdownRing isLarge schedule={schedule} occurrence={occurrence} />
      </View>
      <AppText variant="bodyStrong" color="onGradient" align="center">
        {caption}
      </AppText>
      {stats.length > 0 && (
        <>
          <GradientDivider />
          <View accessible style={styles.stats}>
            {stats.map(({ value, label }) => (
              <GradientStat
                key={label}
                value={value}
                label={label}
                align="center"
                style={styles.stat}
              />
            ))}
          </View>
        </>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', marginVertical: 10 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stat: { flexGrow: 1, minWidth: '28%' },
});
