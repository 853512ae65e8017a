// The parts of the line form that a keystroke does not change. Each is memoized.
import { memo, type ReactElement } from 'react';

import { LINE_TYPE_OPTIONS } from '@/app/estimates/labels';
import { ButtonBar } from '@/components/buttons/ButtonBar';
import { TextButton } from '@/components/buttons/TextButton';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Inline } from '@/components/layout/Inline';
import type { LineFormActions } from '@/hooks/estimates/useLineForm';
import type { LineType } from '@/models/fields';

interface ControlProps {
  actions: LineFormActions;
}

export const LineTypeControl = memo(function LineTypeControl({
  type,
  actions,
}: ControlProps & { type: LineType }): ReactElement {
  return (
    <SegmentedControl
      label="Type"
      options={LINE_TYPE_OPTIONS}
      value={type}
      onChange={actions.changeType}
    />
  );
});

export const LineTools = memo(function LineTools({ actions }: ControlProps): ReactElement {
  return (
    <Inline wrap justify="space-between">
      <TextButton icon="straighten" label="Measure" onPress={() => actions.setIsMeasuring(true)} />
      <TextButton
        icon="bookmark-border"
        label="Save to price list"
        onPress={actions.saveAsPriceItem}
      />
    </Inline>
  );
});

export const LineButtons = memo(function LineButtons({
  isNewLine,
  actions,
}: ControlProps & { isNewLine: boolean }): ReactElement {
  return (
    <ButtonBar
      secondary={
        isNewLine
          ? { label: 'Add another', onPress: actions.saveAndAddAnother }
          : { label: 'Delete line', onPress: actions.deleteLine }
      }
      primary={{ label: 'Done', onPress: actions.saveAndClose }}
    />
  );
});
