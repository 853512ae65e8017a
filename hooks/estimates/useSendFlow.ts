import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useDialog } from '@/context/dialog';
import { showToast } from '@/hooks/core/toast';
import { useBusyState } from '@/hooks/core/useBusyState';
import { isCompanySetUp } from '@/rules/companySetup';
import { createDocumentSnapshot } from '@/services/entities/estimateDocument';
import {
  parsePricingTexts,
  savePricing,
  type PricingFieldName,
} from '@/services/entities/pricingTexts';
import { renderPdfFile, sendSnapshot } from '@/services/sending';
import { selectCompany } from '@/store/selectors';

import type { Editor } from './useEditor';
import { announceStatusChange } from './useStatusActions';

type DocumentAction = () => unknown;

interface SendFlow {
  /** Runs `action` once the PDF would match the screen and the company is set up. */
  runWhenReady: (action: DocumentAction) => Promise<void>;
  sendEstimate: () => Promise<void>;
  isSending: boolean;
  isSetupOpen: boolean;
  cancelSetup: () => void;
  continueAfterSetup: () => Promise<void>;
}

export function useSendFlow(
  editor: Editor,
  resolveUnfinishedLine: () => Promise<boolean>,
  scrollToTotals: () => void,
): SendFlow {
  const { store, estimateId } = editor;
  const dialog = useDialog();
  const [isSending, runWhileSending] = useBusyState();
  const [afterSetup, setAfterSetup] = useState<{ action: DocumentAction } | null>(null);

  async function checkHasLines(): Promise<boolean> {
    if (store.state.getState().estimateSummaries.get(estimateId)?.lineCount) return true;
    await dialog.showMessage(
      'Add a line first',
      'An estimate needs at least one line before you can preview or send it.',
    );
    return false;
  }

  async function checkPricingFields(): Promise<boolean> {
    const { pricingTexts } = editor.liveInput.getState();
    const [invalidName] = Object.keys(parsePricingTexts(pricingTexts).invalidTexts);
    if (invalidName) {
      scrollToTotals();
      editor.pricingInputs.get(invalidName as PricingFieldName)?.focus();
      showToast('Correct the marked number first');
      return false;
    }
    // This repeats a write that may have failed, so that the PDF has the figures on screen.
    await savePricing(store, editor, pricingTexts);
    return true;
  }

  async function sendEstimate(): Promise<void> {
    const snapshot = await createDocumentSnapshot(store, estimateId);
    const file = await renderPdfFile(store, snapshot.document);
    const change = await sendSnapshot(store, snapshot, file);
    if (change) announceStatusChange(store, 'Marked as sent', change);
  }

  return {
    async runWhenReady(action) {
      Keyboard.dismiss();
      const isReady =
        (await resolveUnfinishedLine()) && (await checkHasLines()) && (await checkPricingFields());
      if (!isReady) return;
      if (isCompanySetUp(selectCompany(store.state.getState()))) await action();
      else setAfterSetup({ action });
    },
    sendEstimate: () => runWhileSending(sendEstimate),
    isSending,
    isSetupOpen: afterSetup !== null,
    cancelSetup: () => setAfterSetup(null),
    async continueAfterSetup() {
      setAfterSetup(null);
      await afterSetup?.action();
    },
  };
}
