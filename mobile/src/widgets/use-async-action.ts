import { useRef, useState } from 'react';

import { showErrorToast } from './toasts';

export type PressHandler = () => unknown;

/** Runs `action`, and ignores further calls while the promise that it returned is pending. */
export function useAsyncAction(action: PressHandler): [runAction: () => void, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  // State lags one render behind, so it cannot reject a second press in the same frame.
  const isRunning = useRef(false);

  const runAction = (): void => {
    if (isRunning.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isRunning.current = true;
    setIsPending(true);
    void result.catch(showErrorToast).finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  };

  return [runAction, isPending];
}
