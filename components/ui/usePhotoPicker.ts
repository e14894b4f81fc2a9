import { useServices } from '@/context/services-context';
import { useFeedback } from '@/hooks/useFeedback';
import { useImagePicker } from '@/hooks/useImagePicker';
import { saveImage } from '@/lib/images/save-image';
import type { ImageRequest } from '@/services/pickers';

import { type MenuItems, useMenu } from './Menu';

type PhotoSource = ImageRequest['source'];

const DENIED_TITLES: Record<PhotoSource, string> = {
  camera: 'Camera access is off',
  library: 'Photo access is off',
};

interface PhotoRequest {
  title?: string;
  /** Receives the name of the stored image. It is not called after a cancellation or failure. */
  onPick: (imageName: string) => unknown;
}

/** Returns a function that offers the camera and the library, and reports denial and failure. */
export function usePhotoPicker() {
  const services = useServices();
  const pickImage = useImagePicker();
  const showMenu = useMenu();
  const { runAction, showErrorMessage } = useFeedback();

  async function offerSystemSettings(source: PhotoSource) {
    const isConfirmed = await services.dialogs.confirm({
      title: DENIED_TITLES[source],
      message: 'To add photos, allow it for Clearload in your phone’s settings.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await runAction(() => services.links.openSystemSettings());
  }

  return async function pickPhoto({ title = 'Add photo', onPick }: PhotoRequest) {
    async function pickFromSource(source: PhotoSource) {
      const result = await pickImage({ source, kind: 'photo' });
      if (result.status === 'picked') await onPick(result.imageName);
      if (result.status === 'denied') await offerSystemSettings(source);
      if (result.status === 'failed')
        showErrorMessage('Could not add that photo. Please try again.');
    }

    const pendingPhoto = await services.imagePicker.takePendingPhoto().catch(() => null);
    const items: MenuItems = [
      pendingPhoto && {
        label: 'Use your last photo',
        detail: 'The app closed before it could be added.',
        icon: 'rotate-ccw',
        onPress: () => runAction(() => saveImage(services, pendingPhoto).then(onPick)),
      },
      { label: 'Take a photo', icon: 'camera', onPress: () => pickFromSource('camera') },
      { label: 'Choose from library', icon: 'image', onPress: () => pickFromSource('library') },
    ];
    showMenu(title, items);
  };
}
