import { useMemo } from 'react';
import { fetchPicture, hasPicture } from '../store/pictures/thunks';
import type { LoadStatus } from '../types/failure';
import type { Picture } from '../types/session';
import { useLoad } from './useLoad';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

interface ShownPicture {
  /** What an `Image` can show, once the device has the file. */
  uri: string | null;
  status: LoadStatus;
  retry(): Promise<void>;
}

/** A picture that failed to download is tried again at the next sync. */
export function usePicture(picture: Picture | null): ShownPicture {
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const { file, url = null } = picture ?? {};
  const load = useMemo(() => {
    if (!file || dispatch(hasPicture(file))) return null;
    return () => dispatch(fetchPicture({ file, url }));
  }, [dispatch, file, url]);
  const { status, reload } = useLoad(load);
  return { uri: file && status === 'ready' ? files.uri(file) : null, status, retry: reload };
}
