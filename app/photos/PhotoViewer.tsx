import type { ReactElement } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDialog } from '@/context/dialog';
import { getDeviceLocale } from '@/device/locale';
import type { Photo } from '@/models/photo';

import { DarkOverlay } from './DarkOverlay';
import { MediaImage } from './MediaImage';

interface PhotoViewerProps {
  photos: Photo[];
  /** The viewer is closed while this names none of `photos`. */
  photoId: string | undefined;
  getLabel: (index: number) => string;
  onSelect: (photoId: string | undefined) => void;
  onDelete?: (photo: Photo) => Promise<void>;
}

export function PhotoViewer({
  photos,
  photoId,
  getLabel,
  onSelect,
  onDelete,
}: PhotoViewerProps): ReactElement | null {
  const dialog = useDialog();
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) return null;
  const previousId = photos[index - 1]?.id;
  const nextId = photos[index + 1]?.id;

  async function confirmDelete(target: Photo): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: 'Delete this photo?',
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await onDelete?.(target);
  }

  return (
    <DarkOverlay
      title={getLabel(index)}
      onBack={() => onSelect(undefined)}
      actions={
        onDelete && (
          <IconButton
            icon="delete-outline"
            label="Delete photo"
            tone="danger"
            onPress={() => confirmDelete(photo)}
          />
        )
      }
      footer={
        <Inline>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            disabled={!previousId}
            onPress={() => onSelect(previousId)}
          />
          <AppText variant="detail" tone="muted" align="center" fill>
            {getDeviceLocale().formatDateTime(photo.takenAt)}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next photo"
            disabled={!nextId}
            onPress={() => onSelect(nextId)}
          />
        </Inline>
      }
    >
      <MediaImage
        mediaId={photo.mediaId}
        fit="contain"
        label={getLabel(index)}
        fallback={
          <EmptyState
            icon="cloud-off"
            title="Not on this device yet"
            message="It will appear when you are online and signed in, once the device that added it has synced."
          />
        }
      />
    </DarkOverlay>
  );
}
