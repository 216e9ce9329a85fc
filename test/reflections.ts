import { hash, randomUUID } from 'node:crypto';

import type { RecordData } from '@/features/sync/records';
import type { ReflectionRequest } from '@/services/api';

import { type ApiStandIn, StandInError } from './api';
import { writeFromOtherDevice } from './records';

export const REFLECTION_ROUTE = 'POST /reflections';

export function buildReflection(
  entry: RecordData<'entry'>,
  fields: Partial<RecordData<'reflection'>> = {},
) {
  const data: RecordData<'reflection'> = {
    id: randomUUID(),
    entryId: entry.id,
    localDate: entry.localDate,
    createdAt: entry.createdAt,
    sourceDigest: hash('sha256', `${entry.text}\n`),
    summary: 'It sounds tiring.',
    emotions: [],
    defenses: ['overthinking'],
    anxietySignals: [],
    strengths: [],
    quotes: [{ label: 'overthinking', text: entry.text.split('.')[0] ?? '' }],
    nextStep: 'Take a short walk.',
    ...fields,
  };
  return { type: 'reflection', data } as const;
}

/** Adds `POST /reflections`. Like the server, it needs the entry and is idempotent on `id`. */
export function addReflectionRoute(api: ApiStandIn) {
  const findChange = (id?: string) =>
    api.records.listChanges().find(({ record }) => record.id === id);

  function createReflection({ body }: { body: unknown }) {
    // The stand-in leaves `body` untyped. The app builds it from this generated type.
    const { id, entryId } = body as ReflectionRequest;
    const entry = findChange(entryId);
    if (entry?.type !== 'entry') throw new StandInError(404, 'not_found');
    if (!findChange(id)) writeFromOtherDevice(api, buildReflection(entry.record, { id }));
    return findChange(id)?.record;
  }

  const route = jest.fn(createReflection);
  api.routes[REFLECTION_ROUTE] = route;
  return { route, createReflection };
}
