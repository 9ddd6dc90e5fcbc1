import sumBy from 'lodash/sumBy';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';

const TONES = ['rose', 'teal', 'violet', 'green', 'amber', 'blue'];

/** The tone comes from the id, so it survives a rename. */
function getTone(id) {
  return TONES[sumBy(Array.from(id), (character) => character.charCodeAt(0)) % TONES.length];
}

function findInitial(name) {
  return name
    .normalize('NFC')
    .match(/[\p{L}\p{N}]/u)?.[0]
    .toUpperCase();
}

export default function Avatar({ member }) {
  const tone = getTone(member.id);
  const initial = findInitial(member.name);
  return (
    <IconTile isRound tone={tone}>
      {initial ? (
        <AppText variant="heading" color={tone} allowFontScaling={false}>
          {initial}
        </AppText>
      ) : (
        <Icon name="person" color={tone} />
      )}
    </IconTile>
  );
}
