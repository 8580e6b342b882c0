import {
  createContext,
  type Dispatch,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useId,
  useState,
} from 'react';
import { useRequiredContext } from '../src/utils/useRequiredContext';

type ContentBySheetId = Record<string, ReactNode>;

const PortalContext = createContext<Dispatch<
  SetStateAction<ContentBySheetId>
> | null>(null);

/** Like the real provider, and unlike the library's mock, it renders sheets outside their screen. */
export function BottomSheetModalProvider({ children }: PropsWithChildren) {
  const [contents, setContents] = useState<ContentBySheetId>({});
  return (
    <PortalContext value={setContents}>
      {children}
      {Object.entries(contents).map(([sheetId, content]) => (
        <Fragment key={sheetId}>{content}</Fragment>
      ))}
    </PortalContext>
  );
}

export function BottomSheetModal({ children }: PropsWithChildren) {
  const setContents = useRequiredContext(PortalContext, 'PortalContext');
  const sheetId = useId();

  useEffect(() => {
    setContents((contents) => ({ ...contents, [sheetId]: children }));
    return () => setContents((contents) => ({ ...contents, [sheetId]: null }));
  }, [children, setContents, sheetId]);

  return null;
}
