import { uniq } from 'es-toolkit';

import {
  buildTestTimeline,
  BUNDLED_LIBRARY,
  generateTestDraft,
  getRotation,
} from '@Tests/support/planFactories';
import { buildRotationShifts, buildShift } from '@Tests/support/scheduleFactories';
import { buildSession, buildSet } from '@Tests/support/sessionFactories';
import { getDatePart } from '@Utils/clockTimes';

import type { Shift } from '../../Schedule/shift';
import type { Session, SessionSet } from '../session';
import type { WorkoutProfile } from '../workoutProfile';
import { adaptSession } from './adaptSession';

const SQUAT_ID = 'barbell-back-squat';
const PROFILE: Partial<WorkoutProfile> = { equipment: ['barbell', 'bench'] };
const NIGHT_SHIFT = buildShift({ date: '2027-03-02', start: '22:00', end: '06:00' });
const FINISHED_SESSION = buildSession({
  status: 'done',
  exercises: [{ exerciseId: SQUAT_ID, sets: [buildSet({ reps: 12, weightKg: '60', done: true })] }],
});

function buildContext({
  shifts = [] as Shift[],
  sessions = [FINISHED_SESSION],
  today = '2027-03-02',
}) {
  return {
    timeline: buildTestTimeline({ shifts, now: `${today}T00:00` }),
    history: { sessions, today, weightUnit: 'kg' as const },
    library: BUNDLED_LIBRARY,
  };
}

function getSquatSets({ exercises }: Session) {
  return exercises.find(({ exerciseId }) => exerciseId === SQUAT_ID)?.sets ?? [];
}

describe('one session', () => {
  const { plan, sessions } = generateTestDraft({ profile: PROFILE });
  const session = { ...sessions[0]!, scheduledAt: '2027-03-03T16:00' };
  const context = buildContext({ shifts: [NIGHT_SHIFT] });

  test('takes its load from the latest history', () => {
    const [set] = getSquatSets(adaptSession(session, plan, context).session);

    expect(set).toEqual({ reps: 8, weightKg: '62.5', done: false });
  });

  test.each([
    ['2027-03-04T05:45', 2],
    ['2027-03-04T06:00', 3],
  ])('drops a set only within 24 hours after a night shift (%s)', (scheduledAt, expectedCount) => {
    const adaptation = adaptSession({ ...session, scheduledAt }, plan, context);

    expect(getSquatSets(adaptation.session)).toHaveLength(expectedCount);
  });

  test('is unchanged by a second adaptation', () => {
    const adaptation = adaptSession(session, plan, context);

    expect(adaptSession(adaptation.session, plan, context)).toEqual(adaptation);
  });

  test('keeps sets that the user edited', () => {
    const sets = [buildSet({ reps: 5, weightKg: '40' })];
    const exercises = session.exercises.map((entry) => ({ ...entry, sets }));

    const adaptation = adaptSession({ ...session, exercises }, plan, context);

    expect(getSquatSets(adaptation.session)).toEqual([{ reps: 5, weightKg: '40', done: false }]);
  });

  test('is left alone once it has started', () => {
    const startedSession: Session = { ...session, status: 'inProgress' };

    expect(adaptSession(startedSession, plan, context).session).toEqual(startedSession);
  });
});

describe('twelve simulated weeks on 4 on, 4 off', () => {
  /** Follows three member plans in a row, from 60 kg. Returns each squat weight used, in order. */
  function simulateSquatWeights(performSet: (set: SessionSet, index: number) => SessionSet) {
    const dateRange = { startDate: '2027-03-01', endDate: '2027-05-31' };
    const shifts = buildRotationShifts(getRotation('4 on, 4 off'), dateRange);
    const sessions: Session[] = [];

    for (const startDate of ['2027-03-01', '2027-03-29', '2027-04-26']) {
      const { history } = buildContext({ sessions, today: startDate });
      const draft = generateTestDraft({
        profile: PROFILE,
        shifts,
        history,
        now: `${startDate}T00:00`,
      });
      for (const plannedSession of draft.sessions) {
        const today = getDatePart(plannedSession.scheduledAt);
        const context = buildContext({ shifts, sessions, today });
        const { session } = adaptSession(plannedSession, draft.plan, context);
        const exercises = session.exercises.map((entry) => ({
          ...entry,
          sets: entry.sets
            .map((set) => ({ ...set, weightKg: set.weightKg ?? '60' }))
            .map(performSet),
        }));
        sessions.unshift({ ...session, status: 'done', exercises });
      }
    }
    return uniq(
      sessions
        .reverse()
        .flatMap(getSquatSets)
        .map((set) => set.weightKg),
    );
  }

  test('loads rise for a user who completes every set', () => {
    const weights = simulateSquatWeights((set) => ({ ...set, done: true }));

    expect(weights).toEqual(['60', '62.5', '65', '67.5']);
  });

  test('loads fall for a user who completes only the first set', () => {
    const weights = simulateSquatWeights((set, index) => ({ ...set, done: index === 0 }));

    expect(weights).toEqual(['60', '52.5', '45', '40', '35', '30', '25', '22.5', '20']);
  });
});
