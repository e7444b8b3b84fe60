import { eq } from 'drizzle-orm';
import { onTestFinished, vi } from 'vitest';
import { pins } from '../../src/db/schema/pins.js';
import { publishPinChanges } from '../../src/modules/events/events.repository.js';
import { insertTestPin } from './pin-factory.js';

/** The tiles that contain `BEN_THANH`. */
export const STREET_TILE = '16/52191/30795';
export const CITY_TILE = '11/1630/962';

export const DISTRICT_BOUNDS = { west: 106.68, south: 10.75, east: 106.72, north: 10.79 };

export function waitUntil(assertCondition) {
  return vi.waitFor(assertCondition, { timeout: 15_000, interval: 10 });
}

export async function getTile(server, tileKey, timestamp?: string) {
  const response = await server.guest.get(`/tiles/${tileKey}`).query({ timestamp }).expect(200);
  return response.body;
}

export async function getTilePinIds(server, tileKey, timestamp?: string) {
  return (await getTile(server, tileKey, timestamp)).pins.map((marker) => marker.id);
}

export function insertTestPins(server, pinCount, fields = {}) {
  return Promise.all(Array.from({ length: pinCount }, () => insertTestPin(server, fields)));
}

export async function insertAndPublishPin(server, fields = {}) {
  const pin = await insertTestPin(server, fields);
  await publishPinChanges(server.database, [{ ...pin, isRemoval: false }]);
  return pin;
}

export async function hideAndPublishPin(server, pin) {
  await server.database.update(pins).set({ status: 'hidden' }).where(eq(pins.id, pin.id));
  await publishPinChanges(server.database, [{ ...pin, isRemoval: true }]);
}

/** Opens `GET /events` and waits for `ready`. `events` collects the data of the later events. */
export async function openEventStream(server, { tiles = [], token = undefined } = {}) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const response = await fetch(`${server.url}/events?tiles=${tiles.join(',')}`, {
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal: controller.signal,
  });
  const stream = { headers: response.headers, events: [], isEnded: false };
  let pendingText = '';
  const collector = new WritableStream({
    write(text) {
      const lines = (pendingText + text).split('\n');
      pendingText = lines.pop();
      const dataLines = lines.filter((line) => line.startsWith('data: '));
      stream.events.push(...dataLines.map((line) => JSON.parse(line.slice('data: '.length))));
    },
  });
  response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(collector)
    // An aborted stream rejects; only a clean end by the server sets `isEnded`.
    .then(
      () => (stream.isEnded = true),
      () => undefined,
    );
  await vi.waitUntil(() => stream.events[0]?.type === 'ready', { timeout: 15_000, interval: 5 });
  stream.events.shift();
  return stream;
}
