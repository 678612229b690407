import { ListRow } from '@Components/ListRow';
import { useFormatters } from '@Hooks/useDeviceState';
import { useRecords } from '@Hooks/useRecords';
import type { Collection, StoredRecord } from '@Services/Storage/Collection';
import {
  sessionLogCollection,
  sessionScheduleCollection,
} from '@Services/Storage/collections/sessionCollections';
import { joinDetails } from '@Utils/text';

const COLLECTION_LABELS: Record<string, string> = {
  customExercise: 'Exercise',
  customFood: 'Food',
  event: 'Event',
  foodLog: 'Food entry',
  foodTargets: 'Food targets',
  recipe: 'Recipe',
  savedMeal: 'Saved meal',
  sessionLog: 'Workout log',
  sessionSchedule: 'Workout',
  waterLog: 'Water entry',
  workoutPlan: 'Workout plan',
  workoutProfile: 'Workout profile',
};

type NamedCollection = Collection<StoredRecord & { title?: string; name?: string }>;

export function RejectedRecordRow({
  collection,
  id,
}: {
  collection: NamedCollection;
  id: string;
}): React.ReactNode {
  const { formatDate } = useFormatters();
  // A session's title and date are in its schedule.
  const source: NamedCollection =
    collection.name === sessionLogCollection.name ? sessionScheduleCollection : collection;
  const record = useRecords(source).getById(id);
  const date = record && source.getDate?.(record);

  return (
    <ListRow
      icon="alert-circle-outline"
      title={joinDetails(COLLECTION_LABELS[collection.name], record?.title ?? record?.name)}
      subtitle={date && formatDate(date, 'withYear')}
    />
  );
}
