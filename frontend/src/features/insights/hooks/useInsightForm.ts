import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { navigateBack } from '../../../components/navigateBack';
import { useToast } from '../../../components/ToastProvider';
import { useSaveAction } from '../../../components/useSaveAction';
import {
  useFormDraft,
  type FormDraftOptions,
} from '../../../domain/drafts/useFormDraft';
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

export interface InsightFormOptions extends FormDraftOptions<InsightFormValues> {
  fixFields: FixFields;
  /** The capture time of an edited insight. A new one is captured when it is saved. */
  createdAt?: Timestamp;
}

interface InsightFormState {
  form: UseFormReturn<InsightFormValues>;
  /** Null when none is chosen, or the chosen one is not in the cached territory. */
  retailer: Party | null;
  retailerName: string | null;
  draftNotice: ReactNode;
  submitForm: () => Promise<void>;
}

export function useInsightForm({
  fixFields,
  createdAt,
  ...draftOptions
}: InsightFormOptions): InsightFormState {
  const { saveRecord } = useRecordActions();
  const findParty = useFindParty();
  const runSave = useSaveAction();
  const showToast = useToast();
  const isClosedRef = useRef(false);
  const form = useForm({
    defaultValues: draftOptions.draft ?? draftOptions.initialValues,
    resolver: zodResolver(insightFormSchema),
  });

  const chosenRetailer = useWatch({ control: form.control, name: 'retailer' });
  const retailer = chosenRetailer && findParty('retailer', chosenRetailer.id);
  const retailerName = retailer?.name ?? chosenRetailer?.name ?? null;

  const draftNotice = useFormDraft(form, draftOptions);

  async function saveInsight(values: InsightFormValues): Promise<void> {
    await saveRecord('insight', {
      ...fixFields,
      ...toEditableFields(values),
      retailerName,
      createdAt: createdAt ?? toTimestamp(new Date()),
    });
    await draftOptions.clearDraft();
    // A double tap saves the same id twice, but must close only one screen.
    if (!isClosedRef.current) {
      isClosedRef.current = true;
      showToast({ message: insightText.form.saved });
      navigateBack();
    }
  }

  return {
    form,
    retailer,
    retailerName,
    draftNotice,
    submitForm: () => runSave(form.handleSubmit(saveInsight)),
  };
}
