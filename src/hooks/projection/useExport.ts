import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProjectionView } from '../../types/session';
import { useAttempt } from '../useAttempt';
import { usePictureFile } from '../usePictureFile';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

type Outlet = 'share' | 'photos';

interface Export {
  share(): void;
  saveToPhotos(): void;
  /** The one that is fetching the picture or waiting for the system. */
  busy: Outlet | null;
}

/** Hands out the watermarked before/after composite, never a bare picture. */
export function useExport({ comparison }: ProjectionView): Export {
  const { t } = useTranslation();
  const { cameraPermission, photoLibrary, shareSheet } = useServices();
  const fileOf = usePictureFile();
  const attempt = useAttempt();
  const toast = useToast();
  const [busy, setBusy] = useState<Outlet | null>(null);

  const send = (outlet: Outlet, deliver: (file: string) => Promise<void>): void => {
    if (busy) return;
    setBusy(outlet);
    void attempt(() => fileOf(comparison).then(deliver)).then(() => setBusy(null));
  };

  const addToPhotos = async (file: string): Promise<void> => {
    if ((await photoLibrary.savePicture(file)) === 'saved') {
      toast(t('projection.photos.saved'));
      return;
    }
    // Settings has one page for all of the app's permissions.
    await attempt(() => cameraPermission.openSettings(), {
      title: t('projection.photos.deniedTitle'),
      message: t('projection.photos.denied'),
      confirmLabel: t('projection.photos.openSettings'),
    });
  };

  return {
    share: () => send('share', file => shareSheet.sharePicture(file)),
    saveToPhotos: () => send('photos', addToPhotos),
    busy,
  };
}
