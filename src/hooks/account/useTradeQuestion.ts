import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createTradeQuestionStore } from '@/store/account/tradeQuestionStore';

import { useWorkspace } from '../appContext';

/** Opens the trade question once, right after sign-up. Call it above the stack, which ignores actions until its own effects have run. */
export function useTradeQuestion(): void {
  const navigation = useNavigation();
  const store = useWorkspace().getSingleton(createTradeQuestionStore);
  const isDue = useStore(store, (state) => state.isDue);
  useEffect(() => {
    if (!isDue) return;
    store.setState({ isDue: false });
    navigation.navigate('Trade');
  }, [isDue, store, navigation]);
}
