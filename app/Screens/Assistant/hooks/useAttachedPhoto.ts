import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import type { ScreenProps } from '@Types/routes';

export interface AttachedPhoto {
  photoUri: string | null;
  setPhotoUri(photoUri: string | null): void;
}

/** Holds the draft's photo, and deletes its file once it is replaced or the chat closes. */
export function useAttachedPhoto(): AttachedPhoto {
  const { camera } = useServices();
  const navigation = useNavigation<ScreenProps<'Assistant'>['navigation']>();
  const photoUri = useRoute<ScreenProps<'Assistant'>['route']>().params?.photoUri ?? null;

  useEffect(() => {
    if (photoUri === null) return undefined;
    return () => camera.deletePhoto(photoUri);
  }, [camera, photoUri]);

  return { photoUri, setPhotoUri: (uri) => navigation.setParams({ photoUri: uri }) };
}
