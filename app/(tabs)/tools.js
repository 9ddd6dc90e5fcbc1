import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import IconTile from '../../src/components/common/IconTile';
import ListRow from '../../src/components/common/ListRow';
import RowGroup from '../../src/components/common/RowGroup';
import SectionHeading from '../../src/components/common/SectionHeading';
import TabScreen from '../../src/components/common/TabScreen';
import CurrentYearCard from '../../src/components/tools/CurrentYearCard';
import { TOOL_TILES } from '../../src/components/tools/toolTiles';

const PATHNAMES_BY_TOOL = {
  age: '/tools/age',
  difference: '/tools/date-difference',
  addDays: '/tools/add-days',
};

export default function ToolsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.tools')} subtitle={t('tools.subtitle')}>
      <CurrentYearCard />
      <SectionHeading title={t('tools.heading')} />
      <RowGroup>
        {Object.entries(PATHNAMES_BY_TOOL).map(([tool, pathname]) => (
          <ListRow
            key={tool}
            leading={<IconTile {...TOOL_TILES[tool]} />}
            title={t(`tools.${tool}.title`)}
            details={[t(`tools.${tool}.description`)]}
            onPress={() => router.navigate(pathname)}
          />
        ))}
      </RowGroup>
    </TabScreen>
  );
}
