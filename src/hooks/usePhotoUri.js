import { useEffect, useState } from 'react';
import { logFailure } from '../utils/errors';
import { useStores } from './useStores';

/** Where a photo's file is now: undefined while looking, null if it is missing. */
export function usePhotoUri({ fileUri }) {
  const { device } = useStores();
  const [found, setFound] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    device.photoFiles
      .locate(fileUri)
      .then((uri) => isCurrent && setFound({ fileUri, uri }), logFailure('find a photo file'));
    return () => {
      isCurrent = false;
    };
  }, [device, fileUri]);

  return found?.fileUri === fileUri ? found.uri : undefined;
}
