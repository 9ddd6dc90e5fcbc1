import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteAllData } from '../../hooks/useDeleteAllData';
import AppText from '../common/AppText';
import DeleteDialog from '../common/DeleteDialog';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeading from '../common/SectionHeading';
import TextField from '../common/TextField';

function DeleteAllDialog({ onClose }) {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  const [typedText, setTypedText] = useState('');
  const keyword = t('settings.deleteAll.keyword');

  function handleDeleted() {
    onClose();
    router.dismissTo('/');
  }

  return (
    <DeleteDialog
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.confirm')}
      canConfirm={typedText.trim().toUpperCase() === keyword}
      mutation={deleteAllData}
      onDeleted={handleDeleted}
      onCancel={onClose}
    >
      <TextField
        label={t('settings.deleteAll.inputLabel', { keyword })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </DeleteDialog>
  );
}

export default function PrivacySection() {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <SectionHeading title={t('settings.privacy')} />
      <RowGroup>
        <View>
          <ListRow
            leading={<IconTile icon="shield-checkmark-outline" tone="green" />}
            title={t('settings.privacyTitle')}
          />
          <AppText variant="label" color="textMuted" style={styles.statement}>
            {t('settings.privacyStatement')}
          </AppText>
        </View>
        <ListRow
          leading={<IconTile icon="trash-outline" tone="danger" />}
          title={t('settings.deleteAll.label')}
          titleColor="danger"
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      {isDeleting && <DeleteAllDialog onClose={() => setIsDeleting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  statement: { paddingHorizontal: 14, paddingBottom: 14 },
});
