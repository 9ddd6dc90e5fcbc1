import { router } from 'expo-router';
import { Fragment, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../theme/useColors';
import FailureState from './FailureState';

// Most reads finish sooner, and a spinner that appears for one frame looks like a flicker.
const SPINNER_DELAY_MS = 200;

function DelayedSpinner() {
  const { t } = useTranslation();
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timerId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);

  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      animating={isVisible}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

/**
 * Renders `children(data)` once `query` has data. Its loading, failed and not-found (null data)
 * states render inside `Frame`, which supplies what `children` would, such as the screen header.
 */
export default function QueryBoundary({ query, Frame = Fragment, children }) {
  if (query.isError) {
    return (
      <Frame>
        <FailureState code="read" onRetry={() => query.refetch()} />
      </Frame>
    );
  }
  if (query.isPending) {
    return (
      <Frame>
        <DelayedSpinner />
      </Frame>
    );
  }
  if (query.data === null) {
    return (
      <Frame>
        <FailureState code="missingRecord" onGoHome={() => router.dismissTo('/')} />
      </Frame>
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: { padding: 24 },
});
