import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskService } from './types';

/** The system stores the registration under this name, across updates of the app. */
const TASK_NAME = 'sync';

/** The shortest that Android allows. Both systems can wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const expoBackgroundTask: BackgroundTaskService = {
  register(run) {
    defineTask(TASK_NAME, async () => {
      try {
        // A suspended app misses network changes, and could still have a stale offline state.
        await NetInfo.refresh();
        await run();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(error);
        return BackgroundTaskResult.Failed;
      }
    });
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.warn);
  },
};
