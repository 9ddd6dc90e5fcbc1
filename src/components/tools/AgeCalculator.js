import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EMPTY_DATE_PARTS, readDateParts } from '../../dates/dateEntry';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday, useTodayDateParts } from '../../hooks/useToday';
import { validateBirthDate } from '../../services/birthDateValidation';
import AgeResult from '../age/AgeResult';
import Button from '../common/Button';
import DateField from '../common/DateField';
import StackScreen from '../common/StackScreen';
import ToolPrompt from './ToolPrompt';

export default function AgeCalculator() {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const [birthParts, setBirthParts] = useState(EMPTY_DATE_PARTS);
  const [referenceParts, setReferenceParts] = useTodayDateParts();

  const birthDate = readDateParts(birthParts).date;
  const referenceDate = readDateParts(referenceParts).date;
  const hasBothDates = birthDate !== null && referenceDate !== null;
  const isReversed = hasBothDates && birthDate > referenceDate;
  const hasResult = hasBothDates && !isReversed;
  const otherDate = hasResult && referenceDate !== today && formatDate(referenceDate, 'plain');

  const saveButton = hasResult && !validateBirthDate({ birthDate }, today) && (
    <Button
      label={t('tools.age.saveToFamily')}
      variant="secondary"
      onPress={() => router.navigate({ pathname: '/member/form', params: { birthDate } })}
    />
  );

  return (
    <StackScreen title={t('tools.age.title')} footer={saveButton}>
      <DateField
        autoFocus
        label={t('age.birthDate')}
        value={birthParts}
        error={isReversed ? { code: 'birthAfterReferenceDate' } : null}
        onChange={setBirthParts}
        onComplete={Keyboard.dismiss}
      />
      <DateField
        label={t('tools.age.referenceDate')}
        value={referenceParts}
        onChange={setReferenceParts}
        onComplete={Keyboard.dismiss}
      />
      {hasResult ? (
        <AgeResult
          birthDate={birthDate}
          referenceDate={referenceDate}
          subject="other"
          title={otherDate ? t('tools.age.resultTitle', { date: otherDate }) : null}
          milestoneNote={otherDate ? t('tools.age.countedFrom', { date: otherDate }) : null}
        />
      ) : (
        <ToolPrompt tool="age" />
      )}
    </StackScreen>
  );
}
