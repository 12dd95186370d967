import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK = "collect-alerts";
/** The shortest that Android allows. Both systems treat it as a wish. */
const INTERVAL_MINUTES = 15;

export const backgroundWork = {
  /** Must run as the bundle loads: the system may start the app for this task alone. */
  define(work: () => Promise<void>): void {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK, () =>
      work().then(
        () => Success,
        () => Failed,
      ),
    );
  },
  start: (): Promise<void> =>
    BackgroundTask.registerTaskAsync(TASK, {
      minimumInterval: INTERVAL_MINUTES,
    }),
  stop: (): Promise<void> => BackgroundTask.unregisterTaskAsync(TASK),
};
