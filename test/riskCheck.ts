import { navigationRef } from '@/navigation/navigationRef';
import type { RiskResult } from '@/services/api';

import { buildEntry } from './records';
import {
  enterText,
  flushUpdates,
  openScreen,
  pressControl,
  renderApp,
  type TestApp,
} from './renderApp';

export const ENTRY = buildEntry();

export function renderWithModel(handleRequest: () => unknown = () => ({ category: null })) {
  return renderApp({
    profile: { hasAiConsent: true },
    records: [ENTRY],
    prepare: ({ api }) => (api.routes['POST /risk'] = handleRequest),
  });
}

export async function renderWithDelayedModel() {
  let resolveResult: (result: RiskResult) => void;
  const app = await renderWithModel(() => new Promise((resolve) => (resolveResult = resolve)));
  async function sendFlag() {
    resolveResult({ category: 'suicide' });
    await flushUpdates();
    await flushUpdates();
  }
  return { ...app, sendFlag };
}

export async function saveEntryText(text: string) {
  await openScreen('EntryEditor', { entryId: ENTRY.data.id });
  await enterText('Entry text', text);
  await pressControl('Save');
  await flushUpdates();
}

/** The category of the open Support sheet, or `null` while it is closed. */
export function getShownCategory() {
  const route = navigationRef.getCurrentRoute();
  if (route?.name !== 'Support') return null;
  return route.params && 'category' in route.params ? route.params.category : undefined;
}

export function getLastWrite({ api }: TestApp) {
  return api.listRequests('PUT /entries/:id').at(-1)?.body;
}

export function refuseFlagWrites({ services: { storage } }: TestApp) {
  const writePairs = storage.multiSet.bind(storage);
  storage.multiSet = (pairs) =>
    pairs.some(([key]) => key.includes('riskFlags'))
      ? Promise.reject(new Error('The storage is full.'))
      : writePairs(pairs);
}
