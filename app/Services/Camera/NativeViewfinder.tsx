import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ViewfinderProps } from './CameraService';
import { preparePhoto } from './photoFiles';

export function NativeViewfinder({ onReady, onError }: ViewfinderProps): React.ReactNode {
  const cameraRef = useRef<CameraView>(null);

  const takePhoto = async (): Promise<string> => {
    if (!cameraRef.current) throw new Error('takePhoto requires a mounted CameraView');
    return preparePhoto((await cameraRef.current.takePictureAsync()).uri);
  };

  return (
    <CameraView
      ref={cameraRef}
      responsiveOrientationWhenOrientationLocked
      style={StyleSheet.absoluteFill}
      onCameraReady={() => onReady({ takePhoto })}
      onMountError={onError}
    />
  );
}
