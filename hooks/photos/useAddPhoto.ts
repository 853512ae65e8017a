import { useState } from 'react';

import { useDialog, type DialogChoice } from '@/context/dialog';
import { useLocalStore } from '@/context/localStore';
import { requestCamera, type CameraComponent } from '@/device/camera';
import { pickLibraryImage } from '@/device/imageLibrary';
import { openSystemSettings } from '@/device/systemSettings';
import { useBusyState } from '@/hooks/core/useBusyState';
import { useMenu } from '@/hooks/core/useMenu';
import { addPhoto, assertCanAddPhoto, type PhotoGroup } from '@/services/media/photos';

const LIBRARY_CHOICE = { value: 'library', label: 'Choose from library' } as const;

// Browsers also report a missing camera as denied.
const CAMERA_DENIED: { message: string; choices: DialogChoice<'settings' | 'library'>[] } =
  openSystemSettings
    ? {
        message:
          'Chalkbid needs the camera to take photos of your jobs and tools. Allow it in Settings, or choose a photo you already have.',
        choices: [
          { value: 'settings', label: 'Open settings' },
          { ...LIBRARY_CHOICE, variant: 'secondary' },
        ],
      }
    : {
        message:
          "Chalkbid needs a camera to take photos of your jobs and tools. If this device has one, allow it in your browser's site settings, beside the address bar. Or choose a photo you already have.",
        choices: [LIBRARY_CHOICE],
      };

export interface OpenCamera {
  CameraView: CameraComponent;
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

interface AddPhotoFlow {
  isSaving: boolean;
  /** Set while the camera is to be shown. */
  camera: OpenCamera | null;
  /** Checks the free limit, then asks for the camera or the library. */
  chooseSource: (menuTitle: string) => Promise<void>;
}

export function useAddPhoto(group: PhotoGroup): AddPhotoFlow {
  const store = useLocalStore();
  const dialog = useDialog();
  const showMenu = useMenu();
  const [isSaving, runWhileSaving] = useBusyState();
  const [camera, setCamera] = useState<OpenCamera | null>(null);

  async function savePhoto(uri: string): Promise<void> {
    setCamera(null);
    await runWhileSaving(() => addPhoto(store, group, uri));
  }

  async function openLibrary(): Promise<void> {
    const image = await pickLibraryImage();
    if (image) await savePhoto(image.uri);
  }

  async function openCamera(): Promise<void> {
    const CameraView = await requestCamera();
    if (CameraView) {
      return setCamera({ CameraView, onCapture: savePhoto, onClose: () => setCamera(null) });
    }
    const choice = await dialog.askChoice({ title: 'Camera access is off', ...CAMERA_DENIED });
    if (choice === 'settings') await openSystemSettings?.();
    if (choice === 'library') await openLibrary();
  }

  async function chooseSource(menuTitle: string): Promise<void> {
    await store.read((reader) => assertCanAddPhoto(reader, group));
    await showMenu(menuTitle, [
      { label: 'Take photo', onPress: openCamera },
      { label: LIBRARY_CHOICE.label, onPress: openLibrary },
    ]);
  }

  return { isSaving, camera, chooseSource };
}
