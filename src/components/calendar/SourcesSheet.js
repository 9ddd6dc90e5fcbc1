import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetSourceVisibility } from '../../hooks/useCalendarSources';
import { SIZES } from '../../theme/metrics';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import IconTile from '../common/IconTile';
import Notice from '../common/Notice';
import Overlay from '../common/Overlay';
import QueryBoundary from '../common/QueryBoundary';
import RowGroup from '../common/RowGroup';
import SheetPanel from '../common/SheetPanel';
import SwitchRow from '../common/SwitchRow';
import { EMPTY_SOURCE_TILES, getSourceTile } from '../entries/entryTiles';

function SourceSwitches({ sources }) {
  const { t } = useTranslation();
  const setVisibility = useSetSourceVisibility();

  if (sources.length === 0) {
    return (
      <EmptyState
        tiles={EMPTY_SOURCE_TILES}
        title={t('calendar.sheet.emptyTitle')}
        message={t('calendar.sheet.emptyMessage')}
      />
    );
  }
  return (
    <>
      {setVisibility.isError && <Notice tone="danger" message={t('failures.change')} />}
      <RowGroup>
        {sources.map((source) => (
          <SwitchRow
            key={source.id}
            leading={<IconTile {...getSourceTile(source)} />}
            label={source.name}
            value={source.visible}
            onChange={(visible) => setVisibility.mutate({ id: source.id, visible })}
            style={styles.row}
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function SourcesSheet({ sourcesQuery, onClose }) {
  const { t } = useTranslation();

  function openSources() {
    onClose();
    router.navigate('/calendar-sources');
  }

  return (
    <Overlay onClose={onClose}>
      <SheetPanel
        title={t('calendar.sheet.title')}
        onClose={onClose}
        footer={<Button label={t('calendar.sheet.manage')} onPress={openSources} />}
      >
        <QueryBoundary query={sourcesQuery}>
          {(sources) => <SourceSwitches sources={sources} />}
        </QueryBoundary>
      </SheetPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.row, paddingLeft: 14, paddingRight: 14, paddingVertical: 11 },
});
