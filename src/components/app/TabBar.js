import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// "Important Days" gets a wider share so that it fits on a 320-point screen.
export const TABS = {
  index: { labelKey: 'common.tabs.home', icon: 'home', flex: 1 },
  'important-days': { labelKey: 'common.tabs.importantDays', icon: 'flag', flex: 1.5 },
  family: { labelKey: 'common.tabs.family', icon: 'people', flex: 1 },
  calendar: { labelKey: 'common.tabs.calendar', icon: 'calendar', flex: 1.1 },
  tools: { labelKey: 'common.tabs.tools', icon: 'calculator', flex: 1 },
};

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const colors = useColors();

  function renderTab(route, index) {
    const { labelKey, icon, flex } = TABS[route.name];
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'textMuted';

    function handlePress() {
      // Lists scroll to the top on this event.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        aria-label={t(labelKey)}
        aria-selected={isSelected}
        onPress={handlePress}
        style={[styles.tab, { flex }]}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <AppText
          variant={isSelected ? 'tabStrong' : 'tab'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t(labelKey)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: 4, borderTopWidth: 1 },
  tab: { minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
