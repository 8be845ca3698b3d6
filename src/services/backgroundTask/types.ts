export interface BackgroundTaskService {
  /**
   * Has the system call `run` now and then while the app is closed or suspended, with a network and no screen.
   * Call it once, from the entry module: the system runs only that before the task.
   */
  register(run: () => Promise<void>): void;
}
