import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday } from '../../hooks/useToday';
import { joinSpokenParts } from '../../i18n/phrases';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const CIRCLE_SIZE = 36;
const DOT_SIZE = 6;

function getCircleColors(colors, { isSelected, isToday }) {
  if (isSelected)
    return { background: isToday ? colors.accent : colors.primary, text: 'onPrimary' };
  return isToday ? { background: colors.tints.accent, text: 'accent' } : { text: 'text' };
}

/** The `dayComponent` of react-native-calendars. `marking` is `{tones, isSelected}`. */
export default function DayCell({ date, marking, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useDateFormatter();
  const isToday = date.dateString === useToday();
  const { tones, isSelected } = marking;
  const { background, text } = getCircleColors(colors, { isSelected, isToday });

  return (
    <Touchable
      aria-label={joinSpokenParts([
        formatDate(date.dateString, 'long'),
        isToday && t('calendar.today'),
        tones.length > 0 && t('calendar.hasEntries'),
      ])}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, { backgroundColor: background }]}>
        <AppText
          variant={background ? 'bodyStrong' : 'body'}
          color={text}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {tones.map((tone, index) => (
          <View
            key={index}
            testID={`dot-${date.dateString}-${tone}`}
            style={[styles.dot, { backgroundColor: colors[tone] }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', gap: 2, paddingVertical: 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    // Android loses the radius of a view whose background appears later, unless it clips.
    overflow: 'hidden',
  },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.pill },
});
