import AppText from '../common/AppText';
import { useSplitRing } from '../common/CountdownRing';
import GradientCard from '../common/GradientCard';
import Icon from '../common/Icon';
import RingSplit from '../common/RingSplit';
import YearProgressRing from '../common/YearProgressRing';

/** Takes the position of the age card while there is no birth date. */
export default function BirthdayPromptCard({ title, message, children }) {
  const ring = (
    <YearProgressRing progress={0} size={useSplitRing().size}>
      <Icon name="gift-outline" size={34} color="onGradient" />
    </YearProgressRing>
  );
  return (
    <GradientCard>
      <RingSplit ring={ring}>
        <AppText variant="titleSmall" color="onGradient">
          {title}
        </AppText>
        {message && (
          <AppText variant="label" color="onGradientMuted">
            {message}
          </AppText>
        )}
      </RingSplit>
      {children}
    </GradientCard>
  );
}
