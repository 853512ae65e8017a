import type { ReactElement } from 'react';

import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';

import { PhotoStrip } from './PhotoStrip';

export function JobPhotosSection({ jobId }: { jobId: string }): ReactElement {
  const job = { table: 'jobPhotos', parentId: jobId } as const;
  return (
    <Section title="Photos">
      <Card>
        <AppText variant="label">Before</AppText>
        <PhotoStrip group={{ ...job, kind: 'before' }} itemName="Before photo" />
        <AppText variant="label">After</AppText>
        <PhotoStrip group={{ ...job, kind: 'after' }} itemName="After photo" />
      </Card>
    </Section>
  );
}
