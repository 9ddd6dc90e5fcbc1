import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import AgeCard from '../age/AgeCard';
import AppText from '../common/AppText';
import Button from '../common/Button';
import { SMALL_RING_SIZE } from '../common/CountdownRing';
import GradientCard from '../common/GradientCard';
import Icon from '../common/Icon';
import RingSplit from '../common/RingSplit';
import Touchable from '../common/Touchable';
import YearProgressRing from '../common/YearProgressRing';

function openMyBirthday() {
  router.navigate('/my-birthday');
}

export default function OwnBirthdayCard({ birthDate }) {
  const { t } = useTranslation();
  const today = useToday();

  if (birthDate) {
    return (
      <Touchable accessibilityHint={t('home.openBirthdayHint')} onPress={openMyBirthday}>
        <AgeCard birthDate={birthDate} referenceDate={today} subject="own" />
      </Touchable>
    );
  }

  const ring = (
    <YearProgressRing progress={0} size={SMALL_RING_SIZE}>
      <Icon name="gift-outline" size={34} color="onGradient" />
    </YearProgressRing>
  );
  return (
    <GradientCard>
      <RingSplit ring={ring}>
        <AppText variant="title" color="onGradient" style={styles.prompt}>
          {t('home.prompt')}
        </AppText>
      </RingSplit>
      <Button
        label={t('home.setBirthday')}
        variant="inverse"
        onPress={openMyBirthday}
        style={styles.button}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  prompt: { fontSize: 24, lineHeight: 30 },
  button: { marginTop: 18 },
});
