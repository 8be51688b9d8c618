import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import { Camera, CameraType, type CameraApi } from 'react-native-camera-kit';

export interface CodeCameraProps {
  /** Called again and again while a code stays in view. */
  onCode(text: string): void;
  /** There is no camera, or no permission to use it. */
  onUnavailable(): void;
}

/** Fills its parent with the back camera's picture, and reads QR codes from it. */
export function CodeCamera({ onCode, onUnavailable }: CodeCameraProps): ReactElement | null {
  const camera = useRef<CameraApi>(null);
  // iOS asks by itself when the camera starts.
  const [mayStart, setMayStart] = useState(Platform.OS !== 'android');
  useEffect(() => {
    if (Platform.OS === 'android') {
      void PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA).then(answer =>
        answer === PermissionsAndroid.RESULTS.GRANTED ? setMayStart(true) : onUnavailable(),
      );
    } else {
      void camera.current?.checkDeviceCameraAuthorizationStatus().then(
        // It answers -1 while the person has yet to be asked.
        isAllowed => isAllowed === false && onUnavailable(),
        onUnavailable,
      );
    }
  }, [onUnavailable]);
  if (!mayStart) return null;
  return (
    <Camera
      ref={camera}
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
