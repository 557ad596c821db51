import * as z from 'zod';

import { nightResultSchema } from '@/src/domain/nightRecords';
import { idSchema, sessionPlanSchema } from '@/src/domain/records';
import { timestampSchema } from '@/src/domain/time';

// The wire format between phone and watch. Any message may be dropped, repeated or reordered.

/** In UTF-16 code units. WatchConnectivity rejects payloads over about 64 KB. */
export const MESSAGE_MAX_LENGTH = 60_000;
const PROTOCOL_VERSION = 1;

const phoneMessageSchema = z.discriminatedUnion('type', [
  /** The watch stores the plan if it is the newest, and always replies with `state`. */
  z.object({ type: z.literal('plan'), plan: sessionPlanSchema }),
  /** The watch replies with `state` and every unacknowledged night. */
  z.object({ type: z.literal('syncRequest') }),
  z.object({ type: z.literal('nightAck'), sessionId: idSchema }),
  /** The watch deletes that installation's data, rejects its plans from then on, and replies with `eraseAck`. */
  z.object({ type: z.literal('erase'), installationId: idSchema }),
]);
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

/** `endAt` is the scheduled end, after which a phone out of range treats the night as over. */
export const runningNightSchema = z.object({ planId: idSchema, endAt: timestampSchema }).nullable();
export type RunningNight = z.infer<typeof runningNightSchema>;

const watchMessageSchema = z.discriminatedUnion('type', [
  /** Also sent unprompted at launch and when `isPermissionMissing` or `runningNight` changes. */
  z.object({
    type: z.literal('state'),
    /** The newest plan of each installation that has data on the watch. The last one is in use. */
    plans: z.array(sessionPlanSchema.pick({ installationId: true, sequence: true })),
    isPermissionMissing: z.boolean(),
    runningNight: runningNightSchema,
  }),
  z.object({ type: z.literal('night'), night: nightResultSchema }),
  z.object({ type: z.literal('eraseAck'), installationId: idSchema }),
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;

type DecodeResult<Message> = { ok: true; message: Message } | { ok: false; error: string };

const envelopeSchema = z.object({ version: z.literal(PROTOCOL_VERSION), message: z.unknown() });

export function encodeMessage(message: PhoneMessage | WatchMessage): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, message });
}

function decodeMessage<Message>(body: string, schema: z.ZodType<Message>): DecodeResult<Message> {
  if (body.length > MESSAGE_MAX_LENGTH) {
    return { ok: false, error: `body length ${body.length} exceeds ${MESSAGE_MAX_LENGTH}` };
  }
  try {
    const { message } = envelopeSchema.parse(JSON.parse(body));
    // `validate` stops at the first issue, whereas `parse` describes every invalid array element.
    if (!z.validate(schema, message))
      return { ok: false, error: 'body.message does not match its schema' };
    return { ok: true, message: schema.parse(message) };
  } catch (error) {
    return { ok: false, error: `body is malformed: ${String(error)}` };
  }
}

export function decodePhoneMessage(body: string): DecodeResult<PhoneMessage> {
  return decodeMessage(body, phoneMessageSchema);
}

export function decodeWatchMessage(body: string): DecodeResult<WatchMessage> {
  return decodeMessage(body, watchMessageSchema);
}
