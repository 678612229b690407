import { buildFinishedSession, buildSet } from '@Tests/support/sessionFactories';

import type { Session } from '../session';
import { collectResults } from './exerciseHistory';
import { calculateMetric, calculateSessionVolume, listPersonalRecords } from './metrics';

function listRecordMetrics(session: Session, otherSessions: Session[]) {
  const history = collectResults([session, ...otherSessions]);
  const records = listPersonalRecords(session, history, () => ({ measure: 'reps' }));
  return records.map((record) => record.metric);
}

test.each([
  [1, 100],
  [6, 120],
  [13, 0],
])('100 kg for %i reps estimates a one-rep max of %i', (reps, expectedKg) => {
  expect(calculateMetric('oneRepMax', [buildSet({ reps, weightKg: '100' })])).toBe(expectedKg);
});

test('volume counts completed sets only', () => {
  const session = buildFinishedSession([{ weightKg: '60' }, { weightKg: '60', done: false }]);

  expect(calculateSessionVolume(session, () => ({ measure: 'reps' }))).toBe(480);
});

test('timed sets have no volume', () => {
  const session = buildFinishedSession([{ weightKg: '60' }]);

  expect(calculateSessionVolume(session, () => ({ measure: 'seconds' }))).toBe(0);
});

describe('personal records against 60 kg for 8 reps', () => {
  const baseline = buildFinishedSession([{ weightKg: '60' }], { scheduledAt: '2027-02-01T18:00' });

  test('a heavier single is a weight record only', () => {
    const session = buildFinishedSession([{ weightKg: '70', reps: 1 }]);

    expect(listRecordMetrics(session, [baseline])).toEqual(['weight']);
  });

  test('one more rep is a record in everything but weight', () => {
    const session = buildFinishedSession([{ weightKg: '60', reps: 9 }]);

    expect(listRecordMetrics(session, [baseline])).toEqual(['oneRepMax', 'volume', 'reps']);
  });

  test('an equal result is no record', () => {
    expect(listRecordMetrics(buildFinishedSession([{ weightKg: '60' }]), [baseline])).toEqual([]);
  });

  test('a set of zero reps is no record', () => {
    const session = buildFinishedSession([{ weightKg: '100', reps: 0 }]);

    expect(listRecordMetrics(session, [baseline])).toEqual([]);
  });

  test('a later session does not remove a record', () => {
    const session = buildFinishedSession([{ weightKg: '70', reps: 1 }]);
    const later = buildFinishedSession([{ weightKg: '90' }], { scheduledAt: '2027-02-28T18:00' });

    expect(listRecordMetrics(session, [later, baseline])).toEqual(['weight']);
  });

  test('the first result is no record', () => {
    expect(listRecordMetrics(baseline, [])).toEqual([]);
  });
});
