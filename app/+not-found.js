import { router } from 'expo-router';
import FailureScreen from '../src/components/app/FailureScreen';

export default function UnknownRouteScreen() {
  return <FailureScreen code="unknownRoute" onGoHome={() => router.dismissTo('/')} />;
}
