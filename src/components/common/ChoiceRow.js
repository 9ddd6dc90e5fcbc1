import Icon from './Icon';
import ListRow from './ListRow';

/** A row that is one choice among several. */
export default function ChoiceRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'inputBorder'}
        />
      }
      {...rowProps}
    />
  );
}
