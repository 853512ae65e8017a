import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ToolPhotosSection } from '@/app/photos/ToolPhotosSection';
import { IconButton } from '@/components/buttons/IconButton';
import { MissingScreen } from '@/components/layout/MissingScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { Banner } from '@/components/ui/Banner';
import { useToolActions } from '@/hooks/tools/useToolActions';
import { useToolIncludingDeleted } from '@/hooks/tools/useToolDetail';

import { ChangeStatusButton } from './ChangeStatusButton';
import { ServiceRecordsSection } from './ServiceRecordsSection';
import { ToolHistorySection } from './ToolHistorySection';
import { ToolSummary } from './ToolSummary';

export function ToolDetailScreen({ route, navigation }: ScreenProps<'ToolDetail'>): ReactElement {
  const { toolId } = route.params;
  const tool = useToolIncludingDeleted(toolId);
  const { confirmAndDeleteTool } = useToolActions();
  if (!tool) return <MissingScreen itemName="Tool" onBack={navigation.goBack} />;

  const actions = (
    <>
      <IconButton
        icon="edit"
        label="Edit tool"
        onPress={() => navigation.navigate('ToolForm', { toolId })}
      />
      <IconButton
        icon="delete-outline"
        tone="danger"
        label="Delete tool"
        onPress={() => confirmAndDeleteTool(tool, navigation.goBack)}
      />
    </>
  );

  return (
    <Screen
      title="Tool"
      onBack={navigation.goBack}
      actions={!tool.deleted && actions}
      footer={!tool.deleted && <ChangeStatusButton toolId={toolId} />}
    >
      <ScrollArea>
        {tool.deleted && <Banner message="This tool was deleted. Its service costs still count." />}
        <ToolSummary tool={tool} />
        <ToolPhotosSection toolId={toolId} readOnly={tool.deleted} />
        <ToolHistorySection toolId={toolId} />
        <ServiceRecordsSection tool={tool} />
      </ScrollArea>
    </Screen>
  );
}
