import { screen } from '@testing-library/react-native';

import { StandInError } from '@test/api';
import { changeAppState } from '@test/appState';
import { writeFromOtherDevice } from '@test/records';
import {
  enterText,
  flushUpdates,
  openScreen,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '@test/renderApp';
import {
  ENTRY,
  getLastWrite,
  getShownCategory,
  refuseFlagWrites,
  renderWithDelayedModel,
  renderWithModel,
  saveEntryText,
} from '@test/riskCheck';

import { MAX_ATTEMPT_COUNT } from '../aiRiskChecks';

const RISK_TEXT = 'I want to kill myself.';
const ORDINARY_TEXT = 'I walked past our cafe.';

describe('keyword flag', () => {
  it('survives an AI result of no risk', async () => {
    const app = await renderWithModel();

    await saveEntryText(RISK_TEXT);

    expect(app.api.listRequests('POST /risk')).toHaveLength(1);
    expect(getLastWrite(app)).toMatchObject({ text: RISK_TEXT, riskFlag: true });
  });

  it('survives an edit that removes the phrase, without reopening the sheet', async () => {
    const app = await renderWithModel(() => ({ category: 'suicide' }));
    await saveEntryText(RISK_TEXT);
    await pressControl('Back to my entry');

    await saveEntryText(ORDINARY_TEXT);

    expect(getShownCategory()).toBeNull();
    expect(getLastWrite(app)).toMatchObject({ text: ORDINARY_TEXT, riskFlag: true });
  });

  it('is restored after a pull overwrites it', async () => {
    const app = await renderWithModel();
    await saveEntryText(RISK_TEXT);
    writeFromOtherDevice(app.api, ENTRY);

    await changeAppState('active');
    await flushUpdates();

    expect(getLastWrite(app)).toMatchObject({ text: ENTRY.data.text, riskFlag: true });
  });

  it('opens the sheet and keeps the entry when it cannot be stored', async () => {
    const app = await renderWithModel();
    refuseFlagWrites(app);

    await saveEntryText(RISK_TEXT);

    expect(getShownCategory()).toBe('suicide');
    expect(getLastWrite(app)).toMatchObject({ text: RISK_TEXT });
  });

  it('leaves a link to the sheet on the entry', async () => {
    await renderWithModel();
    await saveEntryText('He hit me again last night.');
    await pressControl('Back to my entry');

    await pressControl(/Find someone to talk to/);

    expect(getShownCategory()).toBe('abuse');
  });

  it('applies to a check-in note, which is not sent to the AI', async () => {
    const { api } = await renderWithModel();
    await openScreen('CheckIn');
    await pressControl('Heavy', 'radio');
    await pressControl('Sadness', 'checkbox');
    await enterText('A few words, if you like', RISK_TEXT);

    await pressControl('Save check-in');

    expect(screen.getByText('Your check-in is saved')).toBeOnTheScreen();
    expect(api.listRequests('POST /risk')).toEqual([]);
  });
});

describe('AI check', () => {
  it('is not requested without consent', async () => {
    const { api } = await renderApp({ profile: { hasAiConsent: false }, records: [ENTRY] });

    await saveEntryText(ORDINARY_TEXT);

    expect(api.listRequests('POST /risk')).toEqual([]);
  });

  it('is not requested when consent was withdrawn before reconnecting', async () => {
    const app = await renderWithModel();
    await setOnline(app, false);
    await saveEntryText(ORDINARY_TEXT);
    await openScreen('Settings');
    await pressControl(/Let AI help/, 'switch');

    await setOnline(app, true);

    expect(app.api.listRequests('POST /risk')).toEqual([]);
  });

  it('runs on reconnect for an entry saved offline', async () => {
    const app = await renderWithModel(() => ({ category: 'abuse' }));
    await setOnline(app, false);
    await saveEntryText(ORDINARY_TEXT);

    await setOnline(app, true);

    expect(getShownCategory()).toBe('abuse');
  });

  it('runs at the next launch for an entry saved offline', async () => {
    const app = await renderWithModel(() => ({ category: 'abuse' }));
    await setOnline(app, false);
    await saveEntryText(ORDINARY_TEXT);

    await restartApp(app, () => app.services.connectivity.setOnline(true));

    expect(getShownCategory()).toBe('abuse');
  });

  it('is repeated when the server had not yet received the consent', async () => {
    await renderWithModel(
      jest
        .fn()
        .mockRejectedValueOnce(new StandInError(403, 'ai_consent_required'))
        .mockResolvedValue({ category: 'abuse' }),
    );

    await saveEntryText(ORDINARY_TEXT);

    expect(getShownCategory()).toBe('abuse');
  });

  it('ignores an unknown category', async () => {
    const app = await renderWithModel(() => ({ category: 'grief' }));

    await saveEntryText(ORDINARY_TEXT);

    expect(getLastWrite(app)).toMatchObject({ riskFlag: false });
  });

  it('stops retrying an unavailable model', async () => {
    const { api } = await renderWithModel(() => {
      throw new StandInError(503, 'language_model_unavailable');
    });
    await saveEntryText(ORDINARY_TEXT);

    for (let index = 0; index <= MAX_ATTEMPT_COUNT; index += 1) await changeAppState('active');

    expect(api.listRequests('POST /risk')).toHaveLength(MAX_ATTEMPT_COUNT);
  });

  it('reopens the sheet when an edit reveals a different danger', async () => {
    await renderWithModel(() => ({ category: 'abuse' }));
    await saveEntryText(RISK_TEXT);
    await pressControl('Back to my entry');

    await saveEntryText(ORDINARY_TEXT);

    expect(getShownCategory()).toBe('abuse');
  });
});

describe('late flag', () => {
  it('is not shown again after a restart', async () => {
    const app = await renderWithDelayedModel();
    await saveEntryText(ORDINARY_TEXT);
    await app.sendFlag();
    expect(getShownCategory()).toBe('suicide');

    await restartApp(app);

    expect(getShownCategory()).toBeNull();
  });

  it('is shown at the next launch when it arrived in the background', async () => {
    const app = await renderWithDelayedModel();
    await saveEntryText(ORDINARY_TEXT);
    await changeAppState('background');
    await app.sendFlag();

    await restartApp(app, () => changeAppState('active'));

    expect(getShownCategory()).toBe('suicide');
  });

  it('is kept through a launch that stays locked', async () => {
    const app = await renderWithModel(() => ({ category: 'suicide' }));
    await setOnline(app, false);
    await saveEntryText(ORDINARY_TEXT);
    await openScreen('Settings');
    await pressControl('Lock with Face ID', 'switch');
    app.services.screenLock.isAccepting = false;
    await restartApp(app, () => app.services.connectivity.setOnline(true));

    await restartApp(app, () => (app.services.screenLock.isAccepting = true));

    expect(getShownCategory()).toBe('suicide');
  });

  it('waits until the user leaves the editor', async () => {
    const app = await renderWithDelayedModel();
    await saveEntryText(ORDINARY_TEXT);
    await pressControl('Edit entry');
    await app.sendFlag();
    expect(getShownCategory()).toBeNull();

    await pressControl('Close');

    expect(getShownCategory()).toBe('suicide');
  });

  it('does not interrupt the feedback form', async () => {
    const app = await renderWithDelayedModel();
    await saveEntryText(ORDINARY_TEXT);
    await openScreen('Feedback');

    await app.sendFlag();

    expect(getShownCategory()).toBeNull();
  });

  it('does not repeat the sheet that the keyword check opened', async () => {
    const app = await renderWithDelayedModel();
    await saveEntryText('I cut myself again tonight.');
    await pressControl('Back to my entry');

    await app.sendFlag();

    expect(getShownCategory()).toBeNull();
  });

  it('is shown when it cannot be stored', async () => {
    const app = await renderWithDelayedModel();
    await saveEntryText(ORDINARY_TEXT);
    refuseFlagWrites(app);

    await app.sendFlag();

    expect(getShownCategory()).toBe('suicide');
  });
});
