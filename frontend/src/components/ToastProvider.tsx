import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';

import { useRequiredContext } from '../utils/useRequiredContext';
import { Toast, type ToastOptions } from './Toast';

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<
  ((options: ToastOptions | null) => void) | null
>(null);

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** For an overlay that the current toast would cover. */
export function useHideToastOnMount(): void {
  const setToast = useRequiredContext(ToastContext, 'ToastContext');
  useEffect(() => {
    setToast(null);
  }, [setToast]);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast options={toast} onHide={hideToast} />}
    </ToastContext>
  );
}
