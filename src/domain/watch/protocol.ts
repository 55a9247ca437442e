import { z } from 'zod';

import type { WatchState } from './state';

/** targets/watch/Messages.swift declares the same version and messages. */
const WATCH_PROTOCOL_VERSION = 1;

const idSchema = z.string().min(1).max(64);

const watchTimeSchema = z.object({
  bootId: idSchema,
  /** Includes sleep, and restarts at boot. */
  continuousMs: z.number().nonnegative(),
  wallClockMs: z.number().nonnegative(),
});

const eventFields = { eventId: idSchema, time: watchTimeSchema };

const eventSchema = z.union([
  z.object({ ...eventFields, type: z.enum(['OK', 'NG', 'KEEP']) }),
  z.object({ ...eventFields, type: z.enum(['rangeStart', 'rangeEnd']), rangeId: idSchema }),
]);

const versionSchema = z.object({ version: z.int() });
const eventIdSchema = z.object({ eventId: idSchema });
const messageFields = { version: z.literal(WATCH_PROTOCOL_VERSION) };
const eventsSchema = z.object({ ...messageFields, type: z.literal('events'), events: z.array(z.unknown()) });
const timeReplySchema = z.object({ ...messageFields, type: z.literal('time'), time: watchTimeSchema });

/** One reading of the watch's clocks. */
export type WatchTime = z.infer<typeof watchTimeSchema>;
export type WatchEvent = z.infer<typeof eventSchema>;

export type WatchMessage = { type: 'events'; events: WatchEvent[] } | { type: 'time'; time: WatchTime };

/** An acknowledgement travels with the state that includes its events, so the watch never shows a gap. */
export type PhoneMessage =
  { type: 'ping' } | { type: 'state'; state: WatchState; acknowledgedEventIds: string[] };

/** Why an event was acknowledged without a marker. */
export type DiscardReason = 'noSession' | 'sessionDeleted' | 'malformed';

export interface DiscardCount {
  reason: DiscardReason;
  count: number;
}

export interface EventBatch {
  events: WatchEvent[];
  /** Events that have a valid `eventId` and are otherwise invalid. */
  malformedEventIds: string[];
}

export function encodeMessage(message: PhoneMessage | WatchMessage): string {
  return JSON.stringify({ version: WATCH_PROTOCOL_VERSION, ...message });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Validates each event separately, so that one malformed event does not block the watch's outbox. */
export function decodeEventBatch(text: string): EventBatch | 'newerVersion' | 'malformed' {
  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data?.version;
  if (version !== undefined && version > WATCH_PROTOCOL_VERSION) return 'newerVersion';
  const message = eventsSchema.safeParse(json).data;
  if (!message) return 'malformed';

  const batch: EventBatch = { events: [], malformedEventIds: [] };
  for (const candidate of message.events) {
    const event = eventSchema.safeParse(candidate).data;
    const eventId = eventIdSchema.safeParse(candidate).data?.eventId;
    if (event) batch.events.push(event);
    else if (eventId) batch.malformedEventIds.push(eventId);
  }
  return batch;
}

/** Returns the time in a reply to `ping`, or null when `text` is not one. */
export function decodeTimeReply(text: string): WatchTime | null {
  return timeReplySchema.safeParse(parseJson(text)).data?.time ?? null;
}
