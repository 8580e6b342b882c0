import { useEffect, useState, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useConfirm } from '../../components/ConfirmProvider';
import { Notice } from '../../components/Notice';
import { draftText } from '../../locales/drafts';
import type { Draft } from './useDraft';

export interface FormDraftOptions<Values> extends Omit<
  Draft<Values>,
  'isLoaded'
> {
  /** What the form returns to when the user discards `draft`. */
  initialValues: Values;
}

/** Stores every change of `form` as the draft. Returns the notice that offers to discard a restored draft. */
export function useFormDraft<Values extends FieldValues>(
  { subscribe, reset }: Pick<UseFormReturn<Values>, 'subscribe' | 'reset'>,
  { initialValues, draft, saveDraft, clearDraft }: FormDraftOptions<Values>,
): ReactElement | null {
  const [isRestored, setIsRestored] = useState(draft !== null);
  const confirmAction = useConfirm();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void saveDraft(values),
      }),
    [subscribe, saveDraft],
  );

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: draftText.discardTitle,
      message: draftText.discardMessage,
      confirmLabel: draftText.discard,
      isDestructive: true,
    });
    if (isConfirmed) {
      reset(initialValues);
      setIsRestored(false);
      await clearDraft();
    }
  }

  return isRestored ? (
    <Notice
      icon="document-text-outline"
      message={draftText.restored}
      action={{ label: draftText.discard, onPress: discardDraft }}
    />
  ) : null;
}
