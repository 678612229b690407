import type { ChatMessage } from '@Domain/Assistant/chat';
import type {
  LogChange,
  MealChange,
  PlanChange,
  RosterChange,
  RosterEntry,
} from '@Generated/types.gen';

export function buildChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return { id: 'message', createdAt: 0, role: 'user', text: 'Hello', status: 'sent', ...overrides };
}

export function buildMealChange(overrides: Partial<MealChange> = {}): MealChange {
  const foods = [
    { name: 'Rice', grams: 200, per100g: { kcal: 130, protein: 3, carbs: 28, fat: 0 } },
    { name: 'Butter', grams: 10, per100g: { kcal: 720, protein: 1, carbs: 0, fat: 81 } },
  ];
  return { type: 'meal', date: null, slot: null, foods, ...overrides };
}

export function buildLogChange(overrides: Partial<LogChange> = {}): LogChange {
  return {
    type: 'log',
    sessionId: null,
    title: 'Legs',
    date: '2027-03-01',
    time: null,
    durationMinutes: 30,
    exercises: [{ exerciseId: 'goblet-squat', weightUnit: 'lb', sets: [{ reps: 5, weight: 151 }] }],
    ...overrides,
  };
}

export function buildPlanChange(): PlanChange {
  const exercise = { exerciseId: 'push-up', setCount: 3, minReps: 8, maxReps: 12, restSeconds: 60 };
  return { type: 'plan', daysPerWeek: 2, workouts: [{ title: 'Push', exercises: [exercise] }] };
}

/** By default, the entries are readable 07:00–15:00 shifts on consecutive dates from 2 March. */
export function buildRosterChange(...entries: Partial<RosterEntry>[]): RosterChange {
  return {
    type: 'roster',
    unpaidBreakMinutes: null,
    entries: entries.map((overrides, index) => ({
      date: `2027-03-0${index + 2}`,
      code: null,
      times: { start: '07:00', end: '15:00' },
      isUnreadable: false,
      ...overrides,
    })),
  };
}
