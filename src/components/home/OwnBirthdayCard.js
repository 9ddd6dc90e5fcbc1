import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import AgeCard from '../age/AgeCard';
import BirthdayPromptCard from '../age/BirthdayPromptCard';
import Button from '../common/Button';
import Touchable from '../common/Touchable';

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

  return (
    <BirthdayPromptCard title={t('home.prompt')}>
      <Button
        label={t('home.setBirthday')}
        variant="inverse"
        onPress={openMyBirthday}
        style={styles.button}
      />
    </BirthdayPromptCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 18 },
});
