import MyBirthdayForm from '../src/components/age/MyBirthdayForm';
import QueryBoundary from '../src/components/common/QueryBoundary';
import StackScreen from '../src/components/common/StackScreen';
import { useProfile } from '../src/hooks/useProfile';

export default function MyBirthdayScreen() {
  const profileQuery = useProfile();

  return (
    <QueryBoundary query={profileQuery} Frame={StackScreen}>
      {(profile) => <MyBirthdayForm savedBirthDate={profile.birthDate} />}
    </QueryBoundary>
  );
}
