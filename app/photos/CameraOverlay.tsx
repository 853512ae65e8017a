import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { EmptyState } from '@/components/ui/EmptyState';
import type { CameraComponent } from '@/device/camera';
import type { OpenCamera } from '@/hooks/photos/useAddPhoto';
import { UserError } from '@/models/userError';
import { darkPalette } from '@/styles/palettes';
import { radius, space } from '@/styles/tokens';

import { DarkOverlay } from './DarkOverlay';

export function CameraOverlay({ CameraView, onCapture, onClose }: OpenCamera): ReactElement {
  const cameraRef = useRef<InstanceType<CameraComponent>>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isFlashOn, setIsFlashOn] = useState(false);

  async function takePhoto(): Promise<void> {
    const picture = await cameraRef.current?.takePictureAsync().catch((cause: unknown) => {
      throw new UserError("The camera couldn't take the photo. Try again.", { cause });
    });
    if (picture) await onCapture(picture.uri);
  }

  if (status === 'failed') {
    return (
      <DarkOverlay title="Camera" onBack={onClose}>
        <EmptyState
          icon="no-photography"
          title="The camera didn't start"
          message="Close any other app that is using it, or go back and choose a photo from your library."
        />
      </DarkOverlay>
    );
  }

  return (
    <DarkOverlay
      title="Camera"
      onBack={onClose}
      actions={
        <IconButton
          icon={isFlashOn ? 'flash-on' : 'flash-off'}
          label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
          tone="text"
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      }
      footer={
        <Touchable
          aria-label="Take photo"
          disabled={status !== 'ready'}
          onPress={takePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
      }
    >
      <CameraView
        ref={cameraRef}
        facing="back"
        flash={isFlashOn ? 'on' : 'off'}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setStatus((current) => (current === 'failed' ? current : 'ready'))}
        onMountError={() => setStatus('failed')}
        style={styles.preview}
      />
    </DarkOverlay>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  shutterRing: {
    alignSelf: 'center',
    marginVertical: space.sm,
    padding: space.xs,
    borderWidth: 3,
    borderColor: darkPalette.text,
    borderRadius: radius.pill,
  },
  shutter: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: darkPalette.text },
});
