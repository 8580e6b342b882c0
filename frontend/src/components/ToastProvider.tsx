import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';

import { useRequiredContext } from '../utils/useRequiredContext';
import {
  DEFAULT_BOTTOM_BAR_HEIGHT,
  ReportBottomBarHeightContext,
} from './bottomBarHeight';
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
  const [bottomBarHeight, setBottomBarHeight] = useState(
    DEFAULT_BOTTOM_BAR_HEIGHT,
  );
  const hideToast = useCallback(() => setToast(null), []);

  return (
    <ToastContext value={setToast}>
      <ReportBottomBarHeightContext value={setBottomBarHeight}>
        {children}
      </ReportBottomBarHeightContext>
      {toast && (
        <Toast
          options={toast}
          bottomBarHeight={bottomBarHeight}
          onHide={hideToast}
        />
      )}
    </ToastContext>
  );
}
