import {
  createContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from '../context/useRequiredContext';
import { Dialog, type DialogRequest } from './Dialog';
import { Sheet } from './Sheet';

interface ConfirmRequest extends Omit<DialogRequest<true>, 'options'> {
  confirmLabel: string;
}

/** Both resolve after the sheet has closed. Requests are shown in order. */
export interface Dialogs {
  /** Resolves to the chosen option's value, or to null when dismissed. */
  choose<T>(request: DialogRequest<T>): Promise<T | null>;
  confirm(request: ConfirmRequest): Promise<boolean>;
}

interface QueuedDialog {
  request: DialogRequest<unknown>;
  resolve(value: unknown): void;
}

const DialogContext = createContext<Dialogs | null>(null);

export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<QueuedDialog[]>([]);
  const [isClosing, setIsClosing] = useState(false);
  const answerRef = useRef<unknown>(null);
  const [current] = queue;

  const dialogs = useMemo<Dialogs>(() => {
    function choose<T>(request: DialogRequest<T>): Promise<T | null> {
      Keyboard.dismiss();
      return new Promise(resolve =>
        setQueue(queued => [...queued, { request, resolve } as QueuedDialog]),
      );
    }

    async function confirm({
      confirmLabel,
      ...request
    }: ConfirmRequest): Promise<boolean> {
      const variant = request.isDestructive ? 'destructive' : 'primary';
      const answer = await choose({
        ...request,
        options: [{ value: true, label: confirmLabel, variant }],
      });
      return answer === true;
    }

    return { choose, confirm };
  }, []);

  function handleAnswer(value: unknown): void {
    if (!isClosing) {
      answerRef.current = value;
      setIsClosing(true);
    }
  }

  function handleClosed(): void {
    setQueue(queued => queued.slice(1));
    setIsClosing(false);
    current?.resolve(answerRef.current);
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      <Sheet
        isVisible={current !== undefined && !isClosing}
        onDismiss={() => handleAnswer(null)}
        onClosed={handleClosed}
      >
        {current && <Dialog {...current.request} onAnswer={handleAnswer} />}
      </Sheet>
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
