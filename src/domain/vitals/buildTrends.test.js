import { buildVitalEntry } from '../../../test/factories.js';
import { buildTrends } from './buildTrends.js';

function getSeries(measure, entryOverrides) {
  const { trends } = buildTrends(entryOverrides.map(buildVitalEntry));
  return trends.find((trend) => trend.measure === measure).series;
}

function listBandMembership({ points, bands }) {
  return points.map(({ y }) => bands.some(({ top, bottom }) => y >= top && y <= bottom));
}

test('points are spaced by elapsed time when the clocks go back', () => {
  const times = ['2026-11-01T01:15-05:00', '2026-11-01T01:45-04:00', '2026-11-01T00:15-04:00'];
  const [{ points }] = getSeries(
    'heartRate',
    times.map((recordedAt) => ({ recordedAt, heartRate: 80 })),
  );
  expect(points.map(({ x }) => x)).toEqual([0, 0.75, 1]);
});

test('a single point on its critical limit is centred', () => {
  const [{ points }] = getSeries('pain', [{ pain: 8 }]);
  expect(points).toEqual([{ x: 0.5, y: expect.closeTo(0.5), isCritical: true }]);
});

test('a measure without readings has no series', () => {
  expect(getSeries('pain', [{ heartRate: 80 }])).toEqual([]);
});

test('each blood pressure line enters a band only where its own value is critical', () => {
  const series = getSeries('bloodPressure', [
    { systolic: 86, diastolic: 50 },
    { systolic: 150, diastolic: 115 },
    { systolic: 190, diastolic: 80 },
  ]);
  expect(series.map(listBandMembership)).toEqual([
    [true, false, true],
    [false, true, false],
  ]);
});
