import { selectUnsyncedCount } from '../domain/records/recordSelectors';
import { useSessionActions } from '../domain/session/useSessionActions';
import { useAppSelector } from '../domain/useAppStore';
import { navigationText } from '../locales/navigation';
import { useConfirm } from './ConfirmProvider';

/** Returns a function that asks for confirmation, warning of unsynced records, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSessionActions();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const confirmAction = useConfirm();
  const text = navigationText.signOut;

  return async () => {
    const isConfirmed = await confirmAction({
      title: text.title,
      message:
        unsyncedCount > 0 ? text.unsyncedMessage(unsyncedCount) : text.message,
      confirmLabel: text.label,
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
