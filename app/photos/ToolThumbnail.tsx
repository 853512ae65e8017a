import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/context/theme';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { radius } from '@/styles/tokens';

import { MediaImage } from './MediaImage';

/** The tool's oldest photo, so that a later close-up does not replace it, or else an icon. */
export function ToolThumbnail({ toolId }: { toolId: string }): ReactElement {
  const styles = useStyles();
  const photo = usePhotos({ table: 'toolPhotos', parentId: toolId }).at(-1);
  const icon = <Icon name="handyman" />;
  return (
    <View aria-hidden style={styles.frame}>
      {photo ? <MediaImage mediaId={photo.mediaId} fit="cover" fallback={icon} /> : icon}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.tint,
  },
}));
