import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';
import { mayUseCamera } from './camera-permission';

export interface CodeCameraProps {
  /** Called again and again while a code stays in view. */
  onCode(text: string): void;
  /** There is no camera, or no permission to use it. */
  onUnavailable(): void;
}

/** Fills its parent with the back camera's picture, and reads QR codes from it. */
export function CodeCamera({ onCode, onUnavailable }: CodeCameraProps): ReactElement | null {
  const [mayStart, setMayStart] = useState(false);
  useEffect(() => {
    mayUseCamera().then(isAllowed => (isAllowed ? setMayStart(true) : onUnavailable()), onUnavailable);
  }, [onUnavailable]);
  if (!mayStart) return null;
  return (
    <Camera
      // The library writes its defaults into its props. In a debug build React freezes those, unless a ref makes it copy them.
      ref={null}
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={300}
      onReadCode={({ nativeEvent }) => onCode(nativeEvent.codeStringValue)}
      onError={onUnavailable}
    />
  );
}
