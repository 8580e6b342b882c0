import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';

import { useRequiredContext } from '../utils/useRequiredContext';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type ConfirmAction = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<ConfirmAction | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): ConfirmAction {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirmAction = useCallback<ConfirmAction>(
    (options) => new Promise((resolve) => setRequest({ options, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirmAction}>
      {children}
      {request && <ConfirmDialog {...request.options} onClose={closeDialog} />}
    </ConfirmContext>
  );
}
