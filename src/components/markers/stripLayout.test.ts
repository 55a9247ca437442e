import { getStripLayout, STRIP_BUCKET_COUNT } from './stripLayout';

function createMarker(type, monotonicMs, endMonotonicMs = null) {
  return { type, monotonicMs, endMonotonicMs };
}

it('draws nothing without markers', () => {
  expect(getStripLayout([])).toMatchObject({ ticks: [], spans: [] });
});

it('draws a single marker at the start', () => {
  expect(getStripLayout([createMarker('OK', 5000)]).ticks).toEqual([{ type: 'OK', position: 0 }]);
});

it('positions ticks in proportion to time', () => {
  const { ticks } = getStripLayout([
    createMarker('OK', 1000),
    createMarker('NG', 2000),
    createMarker('OK', 5000),
  ]);

  expect(ticks.map((tick) => tick.position)).toEqual([0, 0.25, 1]);
});

it('ends at the end of a range that outlasts the last tap', () => {
  expect(getStripLayout([createMarker('RANGE', 0, 4000), createMarker('OK', 1000)]).endMs).toBe(4000);
});

it('extends an open range to the end', () => {
  const { spans } = getStripLayout([
    createMarker('OK', 0),
    createMarker('RANGE', 500),
    createMarker('OK', 1000),
  ]);

  expect(spans).toEqual([{ start: 0.5, end: 1 }]);
});

it('merges overlapping ranges', () => {
  const { spans } = getStripLayout([createMarker('RANGE', 0, 1000), createMarker('RANGE', 200, 400)]);

  expect(spans).toEqual([{ start: 0, end: 1 }]);
});

it('keeps a KEEP visible among other markers in its bucket', () => {
  const markers = [
    createMarker('NG', 0),
    createMarker('KEEP', 1),
    createMarker('OK', 2),
    createMarker('OK', 60_000),
  ];

  expect(getStripLayout(markers).ticks[0].type).toBe('KEEP');
});

it('bounds the number of shapes for 10,000 markers', () => {
  const markers = Array.from({ length: 10_000 }, (_, index) =>
    index % 2 === 0
      ? createMarker('OK', index * 1000)
      : createMarker('RANGE', index * 1000, index * 1000 + 10),
  );

  const { ticks, spans } = getStripLayout(markers);

  expect(ticks.length + spans.length).toBeLessThanOrEqual(2 * (STRIP_BUCKET_COUNT + 1));
});
