import { getErrorCode } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { useAction } from '../useAction';

/** `useAction` for an action that takes a seat of the plan. At the member limit it opens the Plan screen. */
export function useSeatAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  const navigation = useNavigation();
  return useAction(async (...parameters: Parameters) => {
    try {
      await action(...parameters);
    } catch (error) {
      if (getErrorCode(error) !== 'member_limit_reached') throw error;
      navigation.navigate('Plan', { needsMoreMembers: true });
    }
  });
}
