import { useRef, useState } from 'react';
import { showSnackbar } from '@/store/snackbar';

const WRITE_FAILURE_MESSAGE = 'Couldn’t save. Check that your phone has free space, and try again.';

export interface Submission {
  /** Runs `operation` unless another is in progress, so a double tap writes once. */
  submitOperation: (operation: () => Promise<unknown>) => void;
  isRunning: boolean;
  /** True from the first submission on. */
  isSubmitted: boolean;
  /** Set after a failed operation, until the next one starts. */
  failureMessage: string | undefined;
}

export function useSubmission(): Submission {
  // A second tap can arrive before the render that sets `isRunning`.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();

  function submitOperation(operation: () => Promise<unknown>): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setIsSubmitted(true);
    setFailureMessage(undefined);
    operation()
      .catch((error: unknown) => {
        console.warn(error);
        setFailureMessage(WRITE_FAILURE_MESSAGE);
      })
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return { submitOperation, isRunning, isSubmitted, failureMessage };
}

/** Reports a failed write that has no form to show it in. */
export function reportWriteFailure(error: unknown): void {
  console.warn(error);
  showSnackbar(WRITE_FAILURE_MESSAGE);
}
