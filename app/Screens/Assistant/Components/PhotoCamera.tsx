import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { Card } from '@Components/Card';
import { Screen } from '@Components/Screen';
import { SPACING } from '@Constants/Theme';
import { useServices } from '@Contexts/ServicesContext';
import { showErrorMessage } from '@Hooks/flashMessages';
import type { Shutter } from '@Services/Camera/CameraService';

interface PhotoCameraProps {
  title: string;
  hint: string;
  /** The caller becomes responsible for deleting the photo. */
  onAccept(photoUri: string): void;
  onError(): void;
}

/** The viewfinder, then the photo with Use and Retake. */
export function PhotoCamera({ title, hint, onAccept, onError }: PhotoCameraProps): React.ReactNode {
  const { camera } = useServices();
  const [shutter, setShutter] = useState<Shutter>();
  const isAcceptedRef = useRef(false);
  const capture = useMutation({
    mutationFn: async () => shutter?.takePhoto(),
    onSuccess: () => setShutter(undefined),
    onError: () => showErrorMessage("That photo couldn't be taken. Try again."),
  });
  const photoUri = capture.data;

  useEffect(
    () => () => {
      if (photoUri && !isAcceptedRef.current) camera.deletePhoto(photoUri);
    },
    [camera, photoUri],
  );

  const acceptPhoto = (acceptedUri: string): void => {
    isAcceptedRef.current = true;
    onAccept(acceptedUri);
  };

  const footer = photoUri ? (
    <>
      <Button label="Use photo" onPress={() => acceptPhoto(photoUri)} />
      <Button variant="text" label="Retake" onPress={capture.reset} />
    </>
  ) : (
    <>
      <Caption align="center">{hint}</Caption>
      <Button
        icon="camera"
        label="Take photo"
        isDisabled={!shutter}
        isLoading={capture.isPending}
        onPress={capture.mutate}
      />
    </>
  );

  return (
    <Screen title={title} isScrollable={false} footer={footer}>
      <Card style={styles.frame}>
        {photoUri ? (
          <Image
            accessible
            accessibilityLabel="Your photo"
            source={photoUri}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <camera.Viewfinder onReady={setShutter} onError={onError} />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, padding: 0, marginHorizontal: SPACING.lg, overflow: 'hidden' },
});
