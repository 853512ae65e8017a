import { useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/StatusPill';
import { useLocalStore } from '@/context/localStore';
import { createStylesHook, usePalette } from '@/context/theme';
import { useAddPhoto } from '@/hooks/photos/useAddPhoto';
import { useIsPhotoPending } from '@/hooks/photos/useIsPhotoPending';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { deletePhoto, type PhotoGroup } from '@/services/media/photos';
import { radius, space } from '@/styles/tokens';

import { CameraOverlay } from './CameraOverlay';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

const TILE_SIZE = 88;

interface PhotoTileProps {
  mediaId: string;
  label: string;
  onPress: () => void;
}

function PhotoTile({ mediaId, label, onPress }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const isPending = useIsPhotoPending(mediaId);
  return (
    <Touchable
      aria-label={isPending ? `${label}, pending` : label}
      onPress={onPress}
      style={styles.tile}
    >
      <MediaImage mediaId={mediaId} fit="cover" />
      {isPending && (
        <View style={styles.badge}>
          <StatusPill label="Pending" color="grey" />
        </View>
      )}
    </Touchable>
  );
}

interface PhotoStripProps {
  group: PhotoGroup;
  /** What one photo is called, such as "Before photo". */
  itemName: string;
  readOnly?: boolean;
}

export function PhotoStrip({ group, itemName, readOnly }: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const store = useLocalStore();
  const photos = usePhotos(group);
  const { isSaving, camera, chooseSource } = useAddPhoto(group);
  const [viewedPhotoId, setViewedPhotoId] = useState<string>();
  const addLabel = `Add ${itemName.toLowerCase()}`;
  const getLabel = (index: number): string => `${itemName} ${index + 1} of ${photos.length}`;

  return (
    <Inline>
      {!readOnly && (
        <Touchable
          aria-label={addLabel}
          aria-busy={isSaving}
          onPress={() => chooseSource(addLabel)}
          style={[styles.tile, styles.addTile]}
        >
          {isSaving ? (
            <ActivityIndicator aria-hidden color={palette.accent} />
          ) : (
            <Icon name="add-a-photo" />
          )}
          <AppText variant="label" tone="accent">
            Add
          </AppText>
        </Touchable>
      )}
      {photos.length === 0 ? (
        <AppText variant="detail" tone="muted" fill style={styles.emptyText}>
          No {itemName.toLowerCase()}s yet
        </AppText>
      ) : (
        <FlatList
          horizontal
          data={photos}
          initialNumToRender={8}
          windowSize={3}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <PhotoTile
              mediaId={item.mediaId}
              label={getLabel(index)}
              onPress={() => setViewedPhotoId(item.id)}
            />
          )}
        />
      )}
      <PhotoViewer
        photos={photos}
        photoId={viewedPhotoId}
        getLabel={getLabel}
        onSelect={setViewedPhotoId}
        onDelete={readOnly ? undefined : (photo) => deletePhoto(store, group, photo)}
      />
      {camera && <CameraOverlay {...camera} />}
    </Inline>
  );
}

const useStyles = createStylesHook((palette) => ({
  emptyText: { marginLeft: space.sm },
  list: { gap: space.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.tint,
  },
  addTile: { gap: space.xs, borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.accent },
  badge: { position: 'absolute', bottom: space.xs },
}));
