import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { EXERCISE_STILLS } from '@Constants/ExercisePreviewAssets';
import { PREVIEW_BACKGROUND_COLOR } from '@Constants/ExercisePreviewFormat';
import { RADIUS } from '@Constants/Theme';
import type { Exercise } from '@Domain/Workouts/exercise';

import { Icon } from './Icon';

/** Decorative: the exercise's still, or an icon if it has none. */
export function ExerciseThumbnail({ exercise }: { exercise: Exercise }): React.ReactNode {
  const source = EXERCISE_STILLS[exercise.id];

  return (
    <View aria-hidden style={styles.tile}>
      {source === undefined ? (
        <Icon name="barbell" size={28} color="onSolid" />
      ) : (
        <Image alt="" source={source} recyclingKey={exercise.id} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.medium,
    backgroundColor: PREVIEW_BACKGROUND_COLOR,
  },
});
