import type { ReactElement } from 'react';

import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { usePhotos } from '@/hooks/photos/usePhotos';

import { PhotoStrip } from './PhotoStrip';

interface ToolPhotosSectionProps {
  toolId: string;
  readOnly?: boolean;
}

export function ToolPhotosSection({
  toolId,
  readOnly,
}: ToolPhotosSectionProps): ReactElement | null {
  const group = { table: 'toolPhotos', parentId: toolId } as const;
  const photos = usePhotos(group);
  if (readOnly && photos.length === 0) return null;
  return (
    <Section title="Photos">
      <Card>
        <PhotoStrip group={group} itemName="Photo" readOnly={readOnly} />
      </Card>
    </Section>
  );
}
