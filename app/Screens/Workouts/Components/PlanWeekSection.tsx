import { useState } from 'react';

import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { ItemCard } from '@Components/ItemCard';
import { Section } from '@Components/Section';
import { CATEGORY_COLORS } from '@Constants/ItemColors';
import type { Timeline } from '@Domain/Workouts/Conflicts/timeline';
import type { PlanWeek } from '@Domain/Workouts/Planning/planDraft';
import { getPlacementReason, PLACEMENT_REASON_LABELS } from '@Domain/Workouts/Planning/slots';
import type { WorkoutPlan } from '@Domain/Workouts/workoutPlan';
import { useFormatters } from '@Hooks/useDeviceState';
import { useFormatStart } from '@Hooks/useFormatStart';
import { formatCount, formatDuration, joinDetails } from '@Utils/text';

import { WorkoutSheet } from './WorkoutSheet';

interface PlanWeekSectionProps {
  title: string;
  week: PlanWeek;
  plan: WorkoutPlan;
  timeline: Timeline;
  daysPerWeek: number;
}

export function PlanWeekSection({
  title,
  week,
  plan,
  timeline,
  daysPerWeek,
}: PlanWeekSectionProps): React.ReactNode {
  const { formatDateRange } = useFormatters();
  const formatStart = useFormatStart();
  const [openIndex, setOpenIndex] = useState<number>();
  const openSession = openIndex === undefined ? undefined : week.sessions[openIndex];

  return (
    <Section title={title} accessory={<Caption>{formatDateRange(week)}</Caption>}>
      {week.sessions.length < daysPerWeek && (
        <Banner
          tone="warning"
          message={`This week has room for ${week.sessions.length} of ${formatCount(daysPerWeek, 'workout')} around your shifts, rest and other plans.`}
        />
      )}
      {week.sessions.map((session, index) => (
        <ItemCard
          key={session.scheduledAt}
          color={CATEGORY_COLORS.workout}
          icon="barbell"
          title={session.title}
          subtitle={PLACEMENT_REASON_LABELS[getPlacementReason(timeline, session)]}
          footerText={joinDetails(
            formatStart(session.scheduledAt),
            formatDuration(session.durationMinutes),
          )}
          onPress={() => setOpenIndex(index)}
          actions={
            <Button
              variant="text"
              label="View"
              accessibilityLabel={`View ${formatStart(session.scheduledAt)}`}
              onPress={() => setOpenIndex(index)}
            />
          }
        />
      ))}
      {openSession && (
        <WorkoutSheet session={openSession} plan={plan} onClose={() => setOpenIndex(undefined)} />
      )}
    </Section>
  );
}
