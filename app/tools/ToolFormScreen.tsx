import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ButtonBar } from '@/components/buttons/ButtonBar';
import { DayField } from '@/components/form/DayField';
import { NumberField } from '@/components/form/NumberField';
import { RestoredDraftNotice } from '@/components/form/RestoredDraftNotice';
import { TextField } from '@/components/form/TextField';
import { MissingScreen } from '@/components/layout/MissingScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { useRow } from '@/hooks/core/useRows';
import { useToolForm } from '@/hooks/tools/useToolForm';
import type { Tool } from '@/models/tool';

interface ToolFormProps extends Pick<ScreenProps<'ToolForm'>, 'navigation'> {
  tool: Tool | undefined;
}

function ToolForm({ tool, navigation }: ToolFormProps): ReactElement {
  const { form, saveTool } = useToolForm(tool);

  async function saveAndLeave(): Promise<void> {
    const savedTool = await saveTool();
    if (!savedTool) return;
    if (tool) navigation.goBack();
    else navigation.replace('ToolDetail', { toolId: savedTool.id });
  }

  return (
    <Screen
      title={tool ? 'Edit tool' : 'New tool'}
      onBack={navigation.goBack}
      footer={
        <ButtonBar
          secondary={{ label: 'Cancel', onPress: navigation.goBack }}
          primary={{ label: 'Save', onPress: saveAndLeave }}
        />
      }
    >
      <ScrollArea>
        <RestoredDraftNotice form={form} />
        <TextField label="Name" autoFocus {...form.bindField('name', 'serial')} />
        <TextField
          label="Serial number"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.bindField('serial', 'purchasePrice')}
        />
        <DayField label="Purchase date" {...form.bindField('purchaseDate')} />
        <NumberField
          label="Purchase price"
          placeholder="Optional"
          kind="price"
          onSubmit={saveAndLeave}
          {...form.bindField('purchasePrice')}
        />
      </ScrollArea>
    </Screen>
  );
}

export function ToolFormScreen({ route, navigation }: ScreenProps<'ToolForm'>): ReactElement {
  const toolId = route.params?.toolId;
  const tool = useRow('tools', toolId);
  if (toolId !== undefined && !tool)
    return <MissingScreen itemName="Tool" onBack={navigation.goBack} />;
  return <ToolForm key={toolId} tool={tool} navigation={navigation} />;
}
