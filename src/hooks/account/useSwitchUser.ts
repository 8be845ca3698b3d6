import { useNavigation } from '@react-navigation/native';

import { useSession } from '../appContext';
import { useAction } from '../useAction';
import { useActiveEnrolment } from './useEnrolments';

/** Others enrol only from the lock screen, so a member always has a PIN before their phone is shared. */
export function useSwitchUser() {
  const navigation = useNavigation();
  const { pinStatus } = useActiveEnrolment();
  const lockPhone = useAction(useSession((state) => state.lockPhone));
  return () =>
    pinStatus === 'set' ? lockPhone.run() : navigation.navigate('Pin', { locksAfterSaving: true });
}
