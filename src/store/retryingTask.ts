const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that devices spread their retries after an outage. */
function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/**
 * Runs `attempt` one call at a time, and repeats it with backoff until it resolves to true.
 * `signal` is aborted by `stop()`; an attempt must not dispatch after that.
 */
export function createRetryingTask(attempt: (signal: AbortSignal) => Promise<boolean>) {
  const controller = new AbortController();
  let currentRun: Promise<void> | null = null;
  let isRunRequested = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedule(): void {
    clearTimeout(timer);
    if (!controller.signal.aborted) {
      timer = setTimeout(run, getBackoffDelay(failureCount++));
    }
  }

  async function runRequestedAttempts(): Promise<void> {
    try {
      while (isRunRequested && !controller.signal.aborted) {
        isRunRequested = false;
        clearTimeout(timer);
        if (await attempt(controller.signal)) {
          failureCount = 0;
        } else {
          schedule();
        }
      }
    } finally {
      currentRun = null;
    }
  }

  function run(): Promise<void> {
    isRunRequested = true;
    // Starting in a microtask assigns currentRun before an attempt can call run() again.
    currentRun ??= Promise.resolve().then(runRequestedAttempts);
    return currentRun;
  }

  return {
    /** Starts an attempt now, or after the one in progress. Resolves when it has finished. */
    run,
    /** Starts an attempt after the backoff delay. */
    schedule,
    stop(): void {
      controller.abort();
      clearTimeout(timer);
    },
  };
}
