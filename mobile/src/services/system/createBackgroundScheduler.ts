import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from './types';

import { logError } from '~/utils/logError';

/** Registering again does not update the options, so a new interval needs a new name. */
const TASK_NAME = 'drain-report-queue';

/** The shortest interval that Android allows. The defaults are 12 and 24 hours. */
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundScheduler(): BackgroundScheduler {
  return {
    setTaskHandler(handler) {
      defineTask(TASK_NAME, async () => {
        try {
          await handler();
          return BackgroundTaskResult.Success;
        } catch (error) {
          logError(`The background task ${TASK_NAME} failed.`, error);
          return BackgroundTaskResult.Failed;
        }
      });
    },
    registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  };
}
