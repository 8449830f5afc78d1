import { useEffect, useState } from 'react';
import { useServices } from '../../services';

/** Requests the camera permission on mount. The result is undefined until the user has answered. */
export function useCameraPermission(): boolean | undefined {
  const { camera, reportError } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    function handleError(error: unknown): void {
      reportError(error);
      setIsGranted(false);
    }
    camera.requestPermission().then(setIsGranted, handleError);
    // Android's prompt itself moves the app to the background, so a second request here would loop.
    return camera.isForeground.subscribe((isForeground) => {
      if (isForeground) camera.hasPermission().then(setIsGranted, handleError);
    });
  }, [camera, reportError]);

  return isGranted;
}
