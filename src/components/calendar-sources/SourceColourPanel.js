import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetSourceColour } from '../../hooks/useCalendarSources';
import { SOURCE_COLOURS } from '../../services/calendar/sourceColours';
import { RADII, SIZES } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import SheetPanel from '../common/SheetPanel';
import Touchable from '../common/Touchable';

export default function SourceColourPanel({ source, onClose }) {
  const { t } = useTranslation();
  const colors = useColors();
  const setColour = useSetSourceColour();

  return (
    <SheetPanel title={t('sources.changeColour')} onClose={onClose}>
      {setColour.isError && <Notice tone="danger" message={t('failures.change')} />}
      <Card role="radiogroup" style={styles.options}>
        {SOURCE_COLOURS.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={t(`sources.colours.${colour}`)}
            aria-checked={colour === source.colour}
            onPress={() => setColour.mutate({ id: source.id, colour }, { onSuccess: onClose })}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: colors[colour] }]}>
              {colour === source.colour && <Icon name="checkmark" size={26} color="onPrimary" />}
            </View>
            <AppText variant="label">{t(`sources.colours.${colour}`)}</AppText>
          </Touchable>
        ))}
      </Card>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  option: { width: '33.3%', alignItems: 'center', gap: 6, paddingVertical: 12 },
  swatch: {
    width: SIZES.tile,
    height: SIZES.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
