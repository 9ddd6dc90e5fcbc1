import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IMPORTANT_DAY_TYPES } from '../../services/importantDays';
import { SPACING } from '../../theme/metrics';
import Chip, { ChipRow } from '../common/Chip';
import SegmentedControl from '../common/SegmentedControl';

const PERIODS = ['upcoming', 'past'];

export default function ImportantDayFilters({ period, onChangePeriod, filters, onChangeFilters }) {
  const { t } = useTranslation();
  return (
    <View style={styles.filters}>
      <SegmentedControl
        label={t('importantDays.periodLabel')}
        options={PERIODS.map((value) => ({ value, label: t(`importantDays.periods.${value}`) }))}
        value={period}
        onChange={onChangePeriod}
      />
      <ChipRow>
        <Chip
          role="checkbox"
          icon={filters.isStarredOnly ? 'star' : 'star-outline'}
          label={t('importantDays.starred')}
          isSelected={filters.isStarredOnly}
          onPress={() => onChangeFilters({ ...filters, isStarredOnly: !filters.isStarredOnly })}
        />
        {[null, ...IMPORTANT_DAY_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            label={t(type ? `importantDays.types.${type}` : 'importantDays.allTypes')}
            isSelected={filters.type === type}
            onPress={() => onChangeFilters({ ...filters, type })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 10, paddingHorizontal: SPACING.page, paddingVertical: 4 },
});
