import { useTranslation } from 'react-i18next';
import { useDeleteMember } from '../../hooks/useFamilyMembers';
import DeleteDialog from '../common/DeleteDialog';

export default function DeleteMemberDialog({ member, onDeleted, onCancel }) {
  const { t } = useTranslation();
  const deleteMember = useDeleteMember();
  return (
    <DeleteDialog
      title={t('common.deleteTitle', { name: member.name })}
      message={t('family.deleteMessage')}
      mutation={deleteMember}
      variables={member.id}
      onDeleted={onDeleted}
      onCancel={onCancel}
    />
  );
}
