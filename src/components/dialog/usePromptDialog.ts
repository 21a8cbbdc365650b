import { useState } from 'react';

/** Drives a prompt's `Dialog`, and settles the prompt only after that dialog has finished closing. */
export function usePromptDialog<Result>(onSettle: (result: Result | undefined) => void) {
  const [answer, setAnswer] = useState<{ result?: Result }>();
  const closeWithResult = (result?: Result) => setAnswer(current => current ?? { result });

  const dialogProps = {
    isVisible: answer === undefined,
    canHostPrompt: false,
    onClose: () => closeWithResult(),
    onHidden: () => onSettle(answer?.result),
  };
  return { dialogProps, closeWithResult };
}
