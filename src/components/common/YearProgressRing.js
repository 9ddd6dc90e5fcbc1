import range from 'lodash/range';
import { memo, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, StyleSheet, View } from 'react-native';
import { GRADIENT_COLORS } from '../../theme/colors';
import { RADII, SHADOWS } from '../../theme/metrics';

const DOT_COUNT = 52;
const MARKER_SIZE = 14;
const FILL_DURATION_MS = 900;
const UNFILLED_OPACITY = 0.25;

/** Returns a value that runs from 0 to 1 once, or jumps there if the system reduces motion. */
function useEntryAnimation() {
  const [entryValue] = useState(() => new Animated.Value(0));

  useEffect(() => {
    let isMounted = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (!isMounted) return;
      Animated.timing(entryValue, {
        toValue: 1,
        duration: isMotionReduced ? 0 : FILL_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    });
    return () => {
      isMounted = false;
    };
  }, [entryValue]);

  return entryValue;
}

function getDotPosition(index, size) {
  const angle = (2 * Math.PI * index) / DOT_COUNT;
  const radius = (size - MARKER_SIZE) / 2;
  const dotSize = Math.max(3, size / 36);
  const center = (size - dotSize) / 2;
  return {
    width: dotSize,
    height: dotSize,
    left: center + radius * Math.sin(angle),
    top: center - radius * Math.cos(angle),
  };
}

const RingDots = memo(function RingDots({ progress, size }) {
  const entryValue = useEntryAnimation();
  const filledCount = Math.ceil(progress * DOT_COUNT);
  const rotate = entryValue.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', `${progress * 360}deg`],
  });

  function getFillStyle(index) {
    const opacity = entryValue.interpolate({
      inputRange: [index / filledCount, (index + 1) / filledCount],
      outputRange: [UNFILLED_OPACITY, 1],
      extrapolate: 'clamp',
    });
    return { opacity, backgroundColor: GRADIENT_COLORS.gradientHighlight };
  }

  // Every animated view stays mounted: the native driver throws if one has just been removed.
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {range(DOT_COUNT).map((index) => (
        <Animated.View
          key={index}
          style={[
            styles.dot,
            getDotPosition(index, size),
            index < filledCount && getFillStyle(index),
          ]}
        />
      ))}
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
        {progress < 1 && <View style={styles.marker} />}
      </Animated.View>
    </View>
  );
});

/** One dot a week, filled clockwise up to `progress` (0 to 1), around `children`. */
export default function YearProgressRing({ progress, size, children }) {
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <RingDots progress={progress} size={size} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: GRADIENT_COLORS.gradientTrack,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: GRADIENT_COLORS.gradientHighlight,
    boxShadow: SHADOWS.markerGlow,
  },
});
