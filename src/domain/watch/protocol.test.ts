import { decodeEventBatch, decodeTimeReply, encodeMessage } from './protocol';

const time = { bootId: 'boot', continuousMs: 1000.5, wallClockMs: 1_800_000_000_000 };
const okEvent = { eventId: 'first', type: 'OK', time };

describe('decodeEventBatch', () => {
  it('decodes points and range events', () => {
    const events = [okEvent, { eventId: 'second', type: 'rangeEnd', rangeId: 'range', time }];

    expect(decodeEventBatch(encodeMessage({ type: 'events', events }))).toEqual({
      events,
      malformedEventIds: [],
    });
  });

  it.each([
    ['an unknown type', { type: 'MAYBE', time }],
    ['a range start without a rangeId', { type: 'rangeStart', time }],
    ['a negative counter', { type: 'OK', time: { ...time, continuousMs: -1 } }],
    ['no time', { type: 'OK' }],
  ])('keeps the valid events beside one with %s', (_, fields) => {
    const events = [{ eventId: 'invalid', ...fields }, okEvent];

    expect(decodeEventBatch(encodeMessage({ type: 'events', events }))).toEqual({
      events: [okEvent],
      malformedEventIds: ['invalid'],
    });
  });

  it.each(['', '{"version":1', 'null', '[]', '{"type":"events","events":[]}', '{"version":1,"type":"x"}'])(
    'reports %j as malformed',
    (text) => {
      expect(decodeEventBatch(text)).toBe('malformed');
    },
  );

  it('reports a newer version whatever its other fields are', () => {
    expect(decodeEventBatch('{"version":2,"taps":[]}')).toBe('newerVersion');
  });
});

describe('decodeTimeReply', () => {
  it('decodes the time', () => {
    expect(decodeTimeReply(encodeMessage({ type: 'time', time }))).toEqual(time);
  });

  it('returns null for another version', () => {
    expect(decodeTimeReply(JSON.stringify({ version: 2, type: 'time', time }))).toBeNull();
  });
});
