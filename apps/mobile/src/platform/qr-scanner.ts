import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

/** Shows the system's own scanner. Rejects with a sentence if it cannot. */
async function launch(): Promise<void> {
  // Android's scanner belongs to the system, and needs no permission.
  if (Platform.OS === 'ios' && !(await Camera.requestCameraPermissionsAsync()).granted) {
    throw new Error('Greenbook may not use the camera. Allow it in Settings, or type the code.');
  }
  await CameraView.launchScanner({ barcodeTypes: ['qr'] });
}

function onScanned(listener: (text: string) => void): () => void {
  const subscription = CameraView.onModernBarcodeScanned(({ data }) => {
    if (Platform.OS === 'ios') void CameraView.dismissScanner();
    listener(data);
  });
  return () => subscription.remove();
}

export const qrScanner = CameraView.isModernBarcodeScannerAvailable ? { launch, onScanned } : undefined;
