import type { ReactElement } from 'react';

import { ButtonBar } from '@/components/buttons/ButtonBar';
import { TextButton } from '@/components/buttons/TextButton';
import { PinnedNotice } from '@/components/layout/PinnedNotice';
import { Banner } from '@/components/ui/Banner';
import { getDeviceLocale } from '@/device/locale';
import { useRow } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Editor } from '@/hooks/estimates/useEditor';
import {
  defineUnfinishedLine,
  discardUnfinishedLine,
  type LineFormTarget,
} from '@/services/entities/unfinishedLine';
import { selectIsNumberRepeated, selectStatusById } from '@/store/estimateSelectors';
import { selectLocalValue } from '@/store/selectors';

/** Says, before any edit, what an edit will do to a sent, accepted or rejected estimate. */
export function SentNotice({ estimateId }: { estimateId: string }): ReactElement | null {
  const status = useStoreSelector((state) => selectStatusById(state, estimateId));
  const sentAt = useRow('estimates', estimateId)?.sentAt;
  if (status === 'draft') return null;
  const summary =
    status === 'sent' && sentAt
      ? `Sent ${getDeviceLocale().formatDateTime(sentAt)}`
      : `This estimate was ${status}`;
  return <Banner message={`${summary}. Editing it returns it to draft.`} />;
}

export function ReturnedToDraftNotice({ estimateId }: { estimateId: string }): ReactElement | null {
  const status = useStoreSelector((state) => selectStatusById(state, estimateId));
  const recordedStatus = useStoreSelector(
    (state) => state.estimates.get(estimateId)?.status ?? 'draft',
  );
  if (status === recordedStatus) return null;
  return (
    <PinnedNotice>
      <Banner
        kind="warning"
        message={`Changed since it was ${recordedStatus}, so it is a draft again.`}
      />
    </PinnedNotice>
  );
}

interface RepeatedNumberNoticeProps {
  estimateId: string;
  onCopy: () => unknown;
}

export function RepeatedNumberNotice({
  estimateId,
  onCopy,
}: RepeatedNumberNoticeProps): ReactElement | null {
  const estimate = useRow('estimates', estimateId);
  const isRepeated = useStoreSelector(
    (state) => estimate && selectIsNumberRepeated(state, estimate),
  );
  if (!isRepeated) return null;
  return (
    <Banner kind="warning" message="An estimate made on another device has the same number.">
      <TextButton icon="content-copy" label="Copy under a new number" onPress={onCopy} />
    </Banner>
  );
}

interface UnfinishedLineNoticeProps {
  editor: Editor;
  onFinish: (formTarget: LineFormTarget) => void;
}

export function UnfinishedLineNotice({
  editor: { store, estimateId },
  onFinish,
}: UnfinishedLineNoticeProps): ReactElement | null {
  const unfinishedLine = useStoreSelector((state) =>
    selectLocalValue(state, defineUnfinishedLine(estimateId)),
  );
  if (!unfinishedLine) return null;
  return (
    <PinnedNotice>
      {' '}
      <Banner kind="warning" message="An unfinished line is not in the total.">
        <ButtonBar
          secondary={{ label: 'Discard', onPress: () => discardUnfinishedLine(store, estimateId) }}
          primary={{ label: 'Finish line', onPress: () => onFinish(unfinishedLine) }}
        />
      </Banner>
    </PinnedNotice>
  );
}
