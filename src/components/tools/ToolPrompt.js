import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';
import { TOOL_TILES } from './toolTiles';

/** Takes the position of the result of `tool` until its inputs are complete. */
export default function ToolPrompt({ tool }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      tiles={[TOOL_TILES[tool]]}
      title={t(`tools.${tool}.promptTitle`)}
      message={t(`tools.${tool}.promptMessage`)}
    />
  );
}
