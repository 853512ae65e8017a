import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { FieldFrame, useFieldStyles } from '@/components/form/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { FieldBinding } from '@/hooks/core/useFormState';
import { useTools } from '@/hooks/tools/useTools';

import { ToolPickerSheet } from './ToolPickerSheet';

/** A form field whose value is a tool's id. */
export function ToolField({ value, onChange, error }: FieldBinding<string>): ReactElement {
  const fieldStyles = useFieldStyles();
  const tools = useTools();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const toolName = tools.find((tool) => tool.id === value)?.name ?? 'Choose';

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <FieldFrame label="Tool" error={error}>
      <Touchable aria-label={`Tool: ${toolName}`} onPress={openPicker} style={fieldStyles.trigger}>
        <AppText numberOfLines={1} fill>
          {toolName}
        </AppText>
        <Icon name="expand-more" size={20} tone="muted" />
      </Touchable>
      {isPickerOpen && (
        <ToolPickerSheet
          title="Choose a tool"
          tools={tools}
          onPick={(tool) => onChange(tool.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
