import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Section } from '@Components/Section';
import { SessionCard } from '@Components/SessionCard';
import { useToday } from '@Hooks/useDeviceState';
import { useSessions } from '@Hooks/useSessions';

const INITIAL_SESSION_COUNT = 3;
const PAGE_SIZE = 10;

export function UpcomingSessions(): React.ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const sessions = useSessions().listUpcoming(today);
  const [visibleCount, setVisibleCount] = useState(INITIAL_SESSION_COUNT);
  const openEditor = (): void => navigate('SessionEditor', { date: today });

  if (sessions.length === 0) {
    return (
      <EmptyState
        icon="barbell-outline"
        title="No workouts coming up"
        message="Build and log your own, always free."
      >
        <Button variant="secondary" label="Add a workout" onPress={openEditor} />
      </EmptyState>
    );
  }

  return (
    <Section
      title="Upcoming"
      accessory={<Button variant="text" label="Add a workout" onPress={openEditor} />}
    >
      {sessions.slice(0, visibleCount).map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
      {sessions.length > visibleCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
