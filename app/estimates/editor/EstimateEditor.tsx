import { useCallback, useMemo, type ReactElement } from 'react';

import { ESTIMATE_STATUS_PILLS } from '@/app/estimates/labels';
import { GuestBackupNotice } from '@/app/auth/GuestBackupNotice';
import type { ScreenProps } from '@/app/navigation/types';
import { ButtonBar } from '@/components/buttons/ButtonBar';
import { MenuRow } from '@/components/data/MenuRow';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { StatusPill } from '@/components/ui/StatusPill';
import { showToast } from '@/hooks/core/toast';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { useEditor } from '@/hooks/estimates/useEditor';
import { useLineSheet } from '@/hooks/estimates/useLineSheet';
import { useEditorScroll } from '@/hooks/estimates/useEditorScroll';
import { useSendFlow } from '@/hooks/estimates/useSendFlow';
import type { Job } from '@/models/job';
import type { LineGroup } from '@/rules/lineGroups';
import { createOutline } from '@/rules/outline';
import { duplicateEstimate } from '@/services/entities/estimate';
import { selectStatusById } from '@/store/estimateSelectors';

import { CompanySetupSheet } from './CompanySetupSheet';
import { RepeatedNumberNotice, ReturnedToDraftNotice, SentNotice } from './EditorNotices';
import { EstimateMenu } from './EstimateMenu';
import { JobLink } from './JobLink';
import { LineList } from './LineList';
import { PinnedTotal } from './PinnedTotal';
import { PricingPanel } from './PricingPanel';
import { SentVersions } from './SentVersions';

interface EstimateEditorProps {
  estimateId: string;
  job: Job;
  groups: LineGroup[];
  navigation: ScreenProps<'EstimateEditor'>['navigation'];
}

export function EstimateEditor({
  estimateId,
  job,
  groups,
  navigation,
}: EstimateEditorProps): ReactElement {
  const editor = useEditor({ estimateId, jobId: job.id });
  const number = useStoreSelector((state) => state.estimates.get(estimateId)?.number);
  const status = useStoreSelector((state) => selectStatusById(state, estimateId));
  const lineSheet = useLineSheet(editor);
  const outline = useMemo(() => createOutline(groups), [groups]);
  const { scrollToTotals, ...scrollProps } = useEditorScroll(outline);
  const sendFlow = useSendFlow(editor, lineSheet.resolveUnfinishedLine, scrollToTotals);

  const openReorder = useCallback(
    (itemId: string) => navigation.navigate('ReorderLines', { estimateId, itemId }),
    [navigation, estimateId],
  );

  function openPreview(versionId?: string): void {
    navigation.navigate('EstimatePreview', versionId ? { estimateId, versionId } : { estimateId });
  }

  async function openDuplicate(jobId: string): Promise<void> {
    const copy = await duplicateEstimate(editor.store, estimateId, jobId);
    navigation.replace('EstimateEditor', { estimateId: copy.id });
    showToast(`Copied to ${copy.number}`);
  }

  return (
    <Screen
      title={number ?? 'New estimate'}
      onBack={navigation.goBack}
      actions={
        number !== undefined && (
          <>
            <StatusPill {...ESTIMATE_STATUS_PILLS[status]} />
            <EstimateMenu
              editor={editor}
              number={number}
              runWhenReady={sendFlow.runWhenReady}
              onDuplicate={openDuplicate}
              onDeleted={navigation.goBack}
            />
          </>
        )
      }
      footer={
        <Column>
          <PinnedTotal editor={editor} onPress={scrollToTotals} />
          <ButtonBar
            secondary={{
              label: 'Preview PDF',
              onPress: () => sendFlow.runWhenReady(openPreview),
            }}
            primary={{
              label: 'Send',
              icon: 'send',
              isBusy: sendFlow.isSending,
              onPress: () => sendFlow.runWhenReady(sendFlow.sendEstimate),
            }}
          />
        </Column>
      }
    >
      <ReturnedToDraftNotice estimateId={estimateId} />
      <GuestBackupNotice isSent={status === 'sent'} />
      <LineList
        {...scrollProps}
        editor={editor}
        groups={groups}
        outline={outline}
        lineSheet={lineSheet}
        onReorder={openReorder}
        onOpenPriceList={() => navigation.navigate('PriceList')}
        header={
          <Column gap="sm">
            <JobLink
              job={job}
              estimateId={estimateId}
              onPress={() => navigation.popTo('JobDetail', { jobId: job.id })}
            />
            <SentNotice estimateId={estimateId} />
            <RepeatedNumberNotice estimateId={estimateId} onCopy={() => openDuplicate(job.id)} />
          </Column>
        }
      >
        <Column gap="md">
          <PricingPanel editor={editor} />
          <MenuRow
            icon="edit-note"
            label="Note, dates and terms"
            onPress={() => navigation.navigate('EstimateTerms', { estimateId, jobId: job.id })}
          />
          <SentVersions estimateId={estimateId} onOpen={openPreview} />
        </Column>
      </LineList>
      {sendFlow.isSetupOpen && (
        <CompanySetupSheet
          editor={editor}
          onContinue={sendFlow.continueAfterSetup}
          onClose={sendFlow.cancelSetup}
        />
      )}
    </Screen>
  );
}
