import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { readDateParts, toDateParts } from '../../dates/dateEntry';
import { getNextOccurrence } from '../../dates/occurrence';
import { useFormErrors, useFormValues } from '../../hooks/useForm';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSaveImportantDay } from '../../hooks/useImportantDays';
import { useToday } from '../../hooks/useToday';
import { validateImportantDay } from '../../services/importantDays';
import FormScreen from '../common/FormScreen';
import DeleteImportantDayDialog from './DeleteImportantDayDialog';
import ImportantDayFields from './ImportantDayFields';

export const NEW_IMPORTANT_DAY = {
  title: '',
  type: 'custom',
  date: null,
  endDate: null,
  repeatsYearly: false,
  starred: false,
  note: '',
};

const NO_END_DATE = { date: null, error: null };

function toFormValues({ title, type, date, endDate, repeatsYearly, starred, note }) {
  return {
    title,
    type,
    dateParts: toDateParts(date),
    hasEndDate: endDate !== null,
    endDateParts: toDateParts(endDate),
    repeatsYearly,
    starred,
    note,
  };
}

/** Opens the list on the period that holds `importantDay`. */
function openList(importantDay, today) {
  const period = getNextOccurrence(importantDay, today).status === 'past' ? 'past' : 'upcoming';
  router.dismissTo({ pathname: '/important-days', params: { period } });
}

/** Edits `importantDay`, or creates one from it if it has no id. */
export default function ImportantDayEditor({ importantDay }) {
  const { t } = useTranslation();
  const today = useToday();
  const saveImportantDay = useSaveImportantDay();
  const { values, isDirty, changeValues } = useFormValues(toFormValues(importantDay));
  const submission = useFormSubmission(isDirty);
  const isNew = importantDay.id === undefined;

  const { dateParts, hasEndDate, endDateParts, ...otherValues } = values;
  const start = readDateParts(dateParts);
  const end = hasEndDate ? readDateParts(endDateParts) : NO_END_DATE;
  const draft = { ...otherValues, id: importantDay.id, date: start.date, endDate: end.date };
  const errors = validateImportantDay(draft);
  const fields = useFormErrors({
    ...errors,
    date: start.error,
    endDate: end.error ?? errors.endDate,
  });

  function handleSave() {
    if (!fields.checkFields()) return;
    submission.runSave(async () => {
      await saveImportantDay.mutateAsync(draft);
      submission.leaveForm(() => openList(draft, today));
    });
  }

  const deletion = !isNew && {
    renderDialog: (dialogProps) => (
      <DeleteImportantDayDialog importantDay={importantDay} {...dialogProps} />
    ),
    onDeleted: () => openList(importantDay, today),
  };

  return (
    <FormScreen
      isClosable
      title={t(isNew ? 'importantDays.editor.newTitle' : 'importantDays.editor.editTitle')}
      submission={submission}
      onSave={handleSave}
      deletion={deletion}
    >
      <ImportantDayFields values={values} onChange={changeValues} fields={fields} isNew={isNew} />
    </FormScreen>
  );
}
