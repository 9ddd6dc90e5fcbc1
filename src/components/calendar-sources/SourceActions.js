import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveSource } from '../../hooks/useCalendarSources';
import { useIsOffline } from '../../hooks/useIsOffline';
import { DeletePanel } from '../common/DeleteDialog';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Overlay from '../common/Overlay';
import RowGroup from '../common/RowGroup';
import SheetPanel from '../common/SheetPanel';
import SourceColourPanel from './SourceColourPanel';
import SourceRenamePanel from './SourceRenamePanel';

function RemovePanel({ source, onClose }) {
  const { t } = useTranslation();
  const removeSource = useRemoveSource();
  return (
    <DeletePanel
      title={t('sources.removeTitle', { name: source.name })}
      message={t('sources.removeMessage')}
      confirmLabel={t('sources.remove')}
      mutation={removeSource}
      variables={source.id}
      onDeleted={onClose}
      onCancel={onClose}
    />
  );
}

const PANELS = { rename: SourceRenamePanel, colour: SourceColourPanel, remove: RemovePanel };

export default function SourceActions({ source, isRefreshing, onRefresh, onClose }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [panelName, setPanelName] = useState(null);
  const Panel = PANELS[panelName];

  function handleRefresh() {
    if (!isRefreshing) onRefresh();
    onClose();
  }

  const menu = (
    <SheetPanel title={source.name} onClose={onClose}>
      <RowGroup>
        {/* Dimmed but enabled while offline: a tap records the error without a request. */}
        <ListRow
          leading={<IconTile icon="refresh" tone={isOffline ? 'text' : 'accent'} />}
          title={t('sources.refresh')}
          titleColor={isOffline ? 'textMuted' : 'text'}
          details={[isOffline && t('sources.offlineLabel')]}
          onPress={handleRefresh}
        />
        <ListRow
          leading={<IconTile icon="create-outline" tone="accent" />}
          title={t('sources.rename')}
          onPress={() => setPanelName('rename')}
        />
        <ListRow
          leading={<IconTile icon="color-palette-outline" tone={source.colour} />}
          title={t('sources.changeColour')}
          onPress={() => setPanelName('colour')}
        />
        <ListRow
          leading={<IconTile icon="trash-outline" tone="danger" />}
          title={t('sources.remove')}
          titleColor="danger"
          onPress={() => setPanelName('remove')}
        />
      </RowGroup>
    </SheetPanel>
  );

  return (
    <Overlay onClose={onClose}>
      {Panel ? <Panel source={source} onClose={onClose} /> : menu}
    </Overlay>
  );
}
