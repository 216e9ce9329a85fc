import { act, screen } from '@testing-library/react-native';

import { buildEntry } from '@test/records';
import { enterText, openScreen, pressControl, renderApp, restartApp } from '@test/renderApp';

const ENTRIES = ['2027-01-06', '2027-01-07'].map((localDate) => buildEntry({ localDate }));

/** The native views that React gave new props during `action`. */
async function listUpdatedViews(action: () => Promise<void>) {
  const listViews = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(listViews().map(({ props }) => props));
  await action();
  return listViews().filter(({ props }) => !previousProps.has(props));
}

afterEach(() => jest.useRealTimers());

it('re-renders only the input and its counter on a keystroke', async () => {
  // The navigator's transition and the autosave run on timers, which could fire during the count.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await renderApp({ records: ENTRIES });
  await openScreen('EntryEditor', {});
  await enterText('Entry text', 'a'.repeat(9000));

  const views = await listUpdatedViews(() => enterText('Entry text', 'a'.repeat(9001)));

  expect(views.map(({ type }) => type)).toEqual(['TextInput', 'Text']);
  expect(views[1]).toHaveTextContent('9,001 of 10,000');
});

it('writes one record on a save', async () => {
  const { services } = await renderApp({ records: ENTRIES });
  await openScreen('EntryEditor', {});
  await enterText('Entry text', 'I slept through the night.');
  const multiSet = jest.spyOn(services.storage, 'multiSet');

  await pressControl('Save');

  const keys = multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key));
  expect(new Set(keys.filter((key) => key.includes(':record:'))).size).toBe(1);
});

it('mounts the Journal behind Home once the app is idle', async () => {
  jest.mocked(requestIdleCallback).mockClear();
  await renderApp({ records: ENTRIES });

  act(() => {
    for (const [runTask] of jest.mocked(requestIdleCallback).mock.calls) {
      runTask({ didTimeout: false, timeRemaining: () => 50 });
    }
  });

  expect(screen.queryByTestId('entry-card')).toBeNull();
  expect(screen.getAllByTestId('entry-card', { includeHiddenElements: true })).toHaveLength(2);
});

it('shows the strength on Home while every request is pending', async () => {
  const app = await renderApp({ records: ENTRIES });
  const httpAdapter = jest.fn(() => new Promise<never>(jest.fn()));

  await restartApp(app, () => (app.services.httpAdapter = httpAdapter));

  expect(httpAdapter).toHaveBeenCalled();
  expect(screen.getByTestId('strength-value')).toHaveTextContent('6');
});

it.each([
  ['EntryEditor', 1],
  ['Feedback', 1],
  ['Settings', 0],
] as const)('%s has %d views that follow the keyboard', async (route, expectedCount) => {
  await renderApp();

  await openScreen(route, {});

  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.behavior === 'padding',
  );
  expect(views).toHaveLength(expectedCount);
});
