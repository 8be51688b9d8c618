import { PermissionsAndroid, Platform, TurboModuleRegistry, type TurboModule } from 'react-native';

/** camera-kit's native module. The library's own wrapper of this method only checks, and never asks. */
interface CameraKitModule extends TurboModule {
  requestDeviceCameraAuthorization(): Promise<boolean>;
}

/** Asks if need be. Neither the scanner nor the photo picker reports a refusal: on iOS both just show black. */
export async function mayUseCamera(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return (await PermissionsAndroid.request('android.permission.CAMERA')) === 'granted';
  }
  const cameraKit = TurboModuleRegistry.getEnforcing<CameraKitModule>('RNCameraKitModule');
  return cameraKit.requestDeviceCameraAuthorization();
}
