import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAbortSignal } from '../../hooks/useAbortSignal';
import { useImportFeed, usePreviewFeed } from '../../hooks/useCalendarSources';
import { useFormErrors, useFormValues } from '../../hooks/useForm';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useIsOffline } from '../../hooks/useIsOffline';
import { validateSourceName } from '../../services/calendar/sources';
import EmptyState from '../common/EmptyState';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import ProgressCard from '../common/ProgressCard';
import TextField from '../common/TextField';
import FeedPreview from './FeedPreview';
import OfflineNotice from './OfflineNotice';
import { formatImportError } from './sourcePhrases';

function PreviewStatus({ previewFeed, onCancel }) {
  const { t } = useTranslation();
  const { data: preview, error, isPending } = previewFeed;
  if (isPending) return <ProgressCard message={t('sources.feed.loading')} onCancel={onCancel} />;
  if (preview) return <FeedPreview preview={preview} />;
  return (
    <>
      {error && !error.fieldErrors && (
        <Notice tone="danger" message={formatImportError(t, error)} />
      )}
      <EmptyState
        tiles={[{ icon: 'link-outline', tone: 'blue' }]}
        title={t('sources.feed.helpTitle')}
        message={t('sources.feed.helpMessage')}
      />
    </>
  );
}

export default function AddFeedForm() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const previewFeed = usePreviewFeed();
  const importFeed = useImportFeed();
  const { createSignal, abortRequest } = useAbortSignal();
  // `name` is null until the user types one, and the feed's own name is shown meanwhile.
  const { values, isDirty, changeValues } = useFormValues({ url: '', name: null });
  const submission = useFormSubmission(isDirty);

  const preview = previewFeed.data;
  const name = values.name ?? preview?.suggestedName ?? '';
  const importName = name.trim() || preview?.suggestedName;
  const { getFieldProps, checkFields } = useFormErrors({
    name: importName ? validateSourceName(importName) : null,
  });

  function clearPreview() {
    abortRequest();
    previewFeed.reset();
  }

  function handleChangeUrl(url) {
    clearPreview();
    changeValues({ url });
  }

  function handlePreview() {
    if (isOffline) return;
    Keyboard.dismiss();
    previewFeed.mutate({ url: values.url, signal: createSignal() });
  }

  function handleImport() {
    if (!checkFields()) return;
    submission.runSave(async () => {
      await importFeed.mutateAsync({ preview, name: importName });
      submission.leaveForm(() => router.dismissTo('/calendar-sources'));
    });
  }

  return (
    <FormScreen
      title={t('sources.addFeed')}
      submission={submission}
      saveLabel={t(preview ? 'sources.feed.import' : 'sources.feed.preview')}
      canSave={!isOffline && !previewFeed.isPending}
      onSave={preview ? handleImport : handlePreview}
    >
      <OfflineNotice />
      <TextField
        label={t('sources.feed.url')}
        placeholder={t('sources.feed.urlPlaceholder')}
        value={values.url}
        error={previewFeed.error?.fieldErrors?.url}
        onChangeText={handleChangeUrl}
        onSubmitEditing={handlePreview}
        inputMode="url"
        enterKeyHint="go"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        {...getFieldProps('name')}
        label={t('sources.name')}
        placeholder={t('sources.feed.namePlaceholder')}
        value={name}
        onChangeText={(text) => changeValues({ name: text })}
      />
      <PreviewStatus previewFeed={previewFeed} onCancel={clearPreview} />
    </FormScreen>
  );
}
