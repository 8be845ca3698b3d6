import { calculateChangeDue } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { useWorkspace } from '../appContext';
import { useScreenExit } from '../useScreenExit';

/** NewLayaway and Payment. */
const FLOW_SCREEN_COUNT = 2;

/** Returns the function that navigates from Payment after a down payment: the layaway's receipt, over Checkout. */
export function useLayawayCompletion(): (layawayId: string) => void {
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const { documents } = useWorkspace();
  return (layawayId) => {
    const instalments = documents.getDocument('layaways', layawayId)?.instalments ?? [];
    closeScreen(FLOW_SCREEN_COUNT);
    navigation.navigate('LayawayReceipt', {
      layawayId,
      changeCents: calculateChangeDue(instalments),
    });
  };
}
