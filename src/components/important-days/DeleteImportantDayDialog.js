import { useTranslation } from 'react-i18next';
import { useDeleteImportantDay } from '../../hooks/useImportantDays';
import DeleteDialog from '../common/DeleteDialog';

export default function DeleteImportantDayDialog({ importantDay, onDeleted, onCancel }) {
  const { t } = useTranslation();
  const deleteImportantDay = useDeleteImportantDay();
  return (
    <DeleteDialog
      title={t('common.deleteTitle', { name: importantDay.title })}
      message={t('importantDays.deleteMessage')}
      mutation={deleteImportantDay}
      variables={importantDay.id}
      onDeleted={onDeleted}
      onCancel={onCancel}
    />
  );
}
