import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getYearProgress } from '../../dates/occurrence';
import { formatCountdown } from '../../i18n/phrases';
import { useIsCompact, useIsStacked } from '../../theme/useLayout';
import AppText from './AppText';
import Icon from './Icon';
import YearProgressRing from './YearProgressRing';

// Each key but `size` is a text variant. `long` is for day counts of four digits or more.
const COMPACT_RING = {
  size: 104,
  short: 'titleSmall',
  long: 'heading',
  word: 'heading',
  unit: 'tab',
};
const SMALL_RING = { size: 122, short: 'title', long: 'value', word: 'value', unit: 'caption' };
const LARGE_RING = { size: 180, short: 'display', long: 'title', word: 'title', unit: 'caption' };
const MAX_SHORT_DAY_COUNT = 999;
const ICONS_BY_STATUS = { today: 'sparkles', referenceDay: 'sparkles', ongoing: 'sunny' };

/** Returns the metrics of the ring in a `RingSplit`. */
export function useSplitRing() {
  const isCompact = useIsCompact();
  if (useIsStacked()) return LARGE_RING;
  return isCompact ? COMPACT_RING : SMALL_RING;
}

/** The year ring with the countdown of `occurrence`, from `getNextOccurrence`, in its center. */
export default function CountdownRing({ schedule, occurrence, isLarge = false }) {
  const { t } = useTranslation();
  const { status, dayCount } = occurrence;
  const splitRing = useSplitRing();
  const ring = isLarge ? LARGE_RING : splitRing;
  // The ring has a fixed size, so its text does too; the card repeats the date in scalable text.
  const textProps = { color: 'onGradient', allowFontScaling: false };

  return (
    <View accessible aria-label={formatCountdown(t, occurrence)}>
      <YearProgressRing progress={getYearProgress(schedule, occurrence)} size={ring.size}>
        {dayCount === 0 ? (
          <>
            <Icon name={ICONS_BY_STATUS[status]} size={ring.size / 4.5} color="gradientHighlight" />
            <AppText variant={ring.word} {...textProps}>
              {formatCountdown(t, occurrence)}
            </AppText>
          </>
        ) : (
          <>
            <AppText
              variant={dayCount > MAX_SHORT_DAY_COUNT ? ring.long : ring.short}
              {...textProps}
            >
              {t('common.number', { count: dayCount })}
            </AppText>
            <AppText variant={ring.unit} {...textProps} color="onGradientMuted">
              {t(`countdown.ringUnit.${status}`, { count: dayCount })}
            </AppText>
          </>
        )}
      </YearProgressRing>
    </View>
  );
}
