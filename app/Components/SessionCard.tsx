import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { CATEGORY_COLORS } from '@Constants/ItemColors';
import {
  countDoneSets,
  listSets,
  type Session,
  SESSION_STATUS_LABELS,
  type SessionStatus,
} from '@Domain/Workouts/session';
import { useFormatters } from '@Hooks/useDeviceState';
import type { IconName } from '@Types/icons';
import { getDatePart, getTimePart } from '@Utils/clockTimes';
import { formatCount, formatDuration, joinDetails } from '@Utils/text';

import { Button } from './Button';
import { ItemCard } from './ItemCard';

export const SESSION_STATUS_ICONS: Record<SessionStatus, IconName> = {
  planned: 'barbell',
  inProgress: 'play',
  done: 'checkmark',
  skipped: 'play-skip-forward',
};

interface SessionCardProps extends PropsWithChildren {
  session: Session;
  /** For a list that already names the date. */
  isDateHidden?: boolean;
}

function describeContents(session: Session): string {
  if (session.status === 'done') return formatCount(countDoneSets(session), 'set');
  if (session.status === 'inProgress') {
    return `${countDoneSets(session)} of ${formatCount(listSets(session).length, 'set')}`;
  }
  return formatCount(session.exercises.length, 'exercise');
}

/** Opens the session when pressed. Children follow the subtitle. */
export function SessionCard({
  session,
  isDateHidden,
  children,
}: SessionCardProps): React.ReactNode {
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { title, status, scheduledAt, durationMinutes } = session;
  const isInProgress = status === 'inProgress';
  const actionLabel = isInProgress ? 'Resume' : 'View';
  const openSession = (): void => navigation.navigate('Session', { sessionId: session.id });

  return (
    <ItemCard
      color={CATEGORY_COLORS.workout}
      icon={SESSION_STATUS_ICONS[status]}
      title={title}
      subtitle={joinDetails(SESSION_STATUS_LABELS[status], describeContents(session))}
      footerText={joinDetails(
        !isDateHidden && formatDate(getDatePart(scheduledAt), 'short'),
        formatTime(getTimePart(scheduledAt)),
        !isInProgress && formatDuration(durationMinutes),
      )}
      onPress={openSession}
      actions={
        <Button
          variant="text"
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${title}`}
          onPress={openSession}
        />
      }
    >
      {children}
    </ItemCard>
  );
}
