import { useState, type ReactElement } from 'react';

import { AddTile } from '@/components/buttons/AddTile';
import { Section } from '@/components/layout/Section';
import { EmptyList } from '@/components/ui/EmptyList';
import { useToolActions } from '@/hooks/tools/useToolActions';
import { useTools } from '@/hooks/tools/useTools';
import type { Job } from '@/models/job';

import { ToolCard } from './ToolCard';
import { ToolPickerSheet } from './ToolPickerSheet';
import { useOpenTool } from './useOpenTool';

export function JobToolsSection({ job }: { job: Job }): ReactElement {
  const openTool = useOpenTool();
  const tools = useTools();
  const { assignTool } = useToolActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const assignedTools = tools.filter((tool) => tool.jobId === job.id);
  const emptyMessage =
    tools.length === 0
      ? 'Add your tools on the Tools tab, then assign them here.'
      : 'Every tool is assigned, borrowed or in service. Change its status on the Tools tab.';

  return (
    <Section title="Tools">
      {assignedTools.map((tool) => (
        <ToolCard key={tool.id} tool={tool} onPress={openTool} />
      ))}
      <AddTile label="Assign tool" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <ToolPickerSheet
          title="Assign tool"
          tools={tools.filter((tool) => tool.status === 'available')}
          empty={
            <EmptyList icon="handyman" title="No tools are available" message={emptyMessage} />
          }
          onPick={(tool) => assignTool(tool.id, job.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
