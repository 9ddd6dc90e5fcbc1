import { useTranslation } from 'react-i18next';
import appConfig from '../app.json';
import AppText from '../src/components/common/AppText';
import QueryBoundary from '../src/components/common/QueryBoundary';
import StackScreen from '../src/components/common/StackScreen';
import PreferenceSections from '../src/components/settings/PreferenceSections';
import PrivacySection from '../src/components/settings/PrivacySection';
import { useProfile } from '../src/hooks/useProfile';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();

  return (
    <StackScreen title={t('settings.title')}>
      <QueryBoundary query={profileQuery}>
        {(profile) => <PreferenceSections profile={profile} />}
      </QueryBoundary>
      <PrivacySection />
      <AppText variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: appConfig.expo.version })}
      </AppText>
    </StackScreen>
  );
}
