import IconTile from '../common/IconTile';
import Avatar from './Avatar';
import { TILES_BY_IMPORTANT_DAY_TYPE, getSourceTile } from './entryTiles';

export default function EntryTile({ entry: { kind, record } }) {
  if (kind === 'profile') return <IconTile isRound icon="gift-outline" tone="rose" />;
  if (kind === 'member') return <Avatar member={record} />;
  if (kind === 'importantDay') return <IconTile {...TILES_BY_IMPORTANT_DAY_TYPE[record.type]} />;
  return <IconTile {...getSourceTile(record.source)} />;
}
