import { useTranslation } from 'react-i18next';
import type { ProjectionView } from '../../types/session';
import { useAttempt } from '../useAttempt';
import { useExclusiveAction } from '../useExclusiveAction';
import { usePictureFile } from '../usePictureFile';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface ImageExport {
  shareImage(): void;
  isSharing: boolean;
  saveImage(): void;
  isSavingImage: boolean;
}

/** Exports only `comparison`, the watermarked before/after composite. */
export function useExport({ comparison }: ProjectionView): ImageExport {
  const { t } = useTranslation();
  const { cameraPermission, photoLibrary, shareSheet } = useServices();
  const fetchImagePath = usePictureFile();
  const runAction = useAttempt();
  const showToast = useToast();

  const [shareImage, isSharing] = useExclusiveAction(async () => {
    await shareSheet.sharePicture(await fetchImagePath(comparison));
  });

  const [saveImage, isSavingImage] = useExclusiveAction(async () => {
    const result = await photoLibrary.savePicture(await fetchImagePath(comparison));
    if (result === 'saved') {
      showToast(t('projection.photos.saved'));
      return;
    }
    // Settings has one page for all of the app's permissions.
    await runAction(() => cameraPermission.openSettings(), {
      title: t('projection.photos.deniedTitle'),
      message: t('projection.photos.denied'),
      confirmLabel: t('common.openSettings'),
    });
  });

  return {
    shareImage: () => void runAction(shareImage),
    isSharing,
    saveImage: () => void runAction(saveImage),
    isSavingImage,
  };
}
