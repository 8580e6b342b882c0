import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useConfirm } from '../../../components/ConfirmProvider';
import { navigateBack } from '../../../components/navigateBack';
import { useToast } from '../../../components/ToastProvider';
import { useSaveAction } from '../../../components/useSaveAction';
import { useRecordActions } from '../../../domain/records/useRecordActions';
import type { Party } from '../../../domain/territory/party';
import { useFindParty } from '../../../domain/territory/useFindParty';
import { insightText } from '../../../locales/insights';
import type { FixFields } from '../../../services/sync/recordTypes';
import { toTimestamp, type Timestamp } from '../../../utils/dates';
import {
  insightFormSchema,
  toEditableFields,
  type InsightFormValues,
} from '../lib/insightForm';

export interface InsightFormOptions {
  initialValues: InsightFormValues;
  /** Shown instead of `initialValues` until the user discards it. */
  draft: InsightFormValues | null;
  saveDraft: (values: InsightFormValues) => Promise<void>;
  clearDraft: () => Promise<void>;
  fixFields: FixFields;
  /** The capture time of an edited insight. A new one is captured when it is saved. */
  createdAt?: Timestamp;
}

interface InsightFormState {
  form: UseFormReturn<InsightFormValues>;
  /** Null when none is chosen, or the chosen one is not in the cached territory. */
  retailer: Party | null;
  retailerName: string | null;
  isDraftRestored: boolean;
  discardDraft: () => Promise<void>;
  submitForm: () => Promise<void>;
}

export function useInsightForm({
  initialValues,
  draft,
  saveDraft,
  clearDraft,
  fixFields,
  createdAt,
}: InsightFormOptions): InsightFormState {
  const { saveRecord } = useRecordActions();
  const confirmAction = useConfirm();
  const findParty = useFindParty();
  const runSave = useSaveAction();
  const showToast = useToast();
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== null);
  const isClosedRef = useRef(false);
  const form = useForm({
    defaultValues: draft ?? initialValues,
    resolver: zodResolver(insightFormSchema),
  });

  const chosenRetailer = useWatch({ control: form.control, name: 'retailer' });
  const retailer = chosenRetailer && findParty('retailer', chosenRetailer.id);
  const retailerName = retailer?.name ?? chosenRetailer?.name ?? null;

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void saveDraft(values),
      }),
    [subscribe, saveDraft],
  );

  async function saveInsight(values: InsightFormValues): Promise<void> {
    await saveRecord('insight', {
      ...fixFields,
      ...toEditableFields(values),
      retailerName,
      createdAt: createdAt ?? toTimestamp(new Date()),
    });
    await clearDraft();
    // A double tap saves the same id twice, but must close only one screen.
    if (!isClosedRef.current) {
      isClosedRef.current = true;
      showToast({ message: insightText.form.saved });
      navigateBack();
    }
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: insightText.form.discardDraftTitle,
      message: insightText.form.discardDraftMessage,
      confirmLabel: insightText.form.discardDraft,
      isDestructive: true,
    });
    if (isConfirmed) {
      form.reset(initialValues);
      setIsDraftRestored(false);
      await clearDraft();
    }
  }

  return {
    form,
    retailer,
    retailerName,
    isDraftRestored,
    discardDraft,
    submitForm: () => runSave(form.handleSubmit(saveInsight)),
  };
}
