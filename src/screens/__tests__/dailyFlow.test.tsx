import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildEntry } from '@test/records';
import { enterText, openScreen, pressControl, renderApp, restartApp } from '@test/renderApp';

describe('first run', () => {
  it('explains an invalid birth year', async () => {
    await renderApp({ isSignedIn: false });
    await enterText('The year you were born', '96');

    await pressControl('Continue');

    expect(screen.getByText('Enter the year you were born, like 1996.')).toBeOnTheScreen();
  });

  it('offers a retry when sign-in fails', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    services.connectivity.setOnline(false);
    await openScreen('SignIn', { birthYear: 1996 });

    await pressControl('Sign in');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('stores the onboarding name without surrounding spaces', async () => {
    const { api } = await renderApp({ profile: { hasCompletedOnboarding: false } });
    await enterText('Your name', '  Maya ');

    await pressControl('Continue');

    expect(api.profile.displayName).toBe('Maya');
  });
});

describe('cold start', () => {
  it('shows the journal while offline', async () => {
    const app = await renderApp({ records: [buildEntry({ text: 'Stored on the phone.' })] });

    await restartApp(app, () => app.services.connectivity.setOnline(false));
    await pressControl('Journal', 'tab');

    expect(await screen.findByText('Stored on the phone.')).toBeOnTheScreen();
  });

  it('opens the intact journal on a retry after a failed storage read', async () => {
    const app = await renderApp({ records: [buildEntry()] });
    await restartApp(app, () => (app.services.storage.isUnreadable = true));
    app.services.storage.isUnreadable = false;
    app.services.connectivity.setOnline(false);

    await pressControl('Try again');

    expect(await screen.findByTestId('strength-value')).toHaveTextContent('3');
  });
});

describe('strength', () => {
  it('counts check-ins and entries', async () => {
    await renderApp({ records: [buildEntry(), buildCheckIn({ localDate: '2027-01-07' })] });

    expect(await screen.findByTestId('strength-value')).toHaveTextContent('6');
  });

  it('keeps the day of a deleted entry', async () => {
    const entry = buildEntry();
    await renderApp({ records: [entry] });
    await openScreen('EntryDetail', { entryId: entry.data.id });

    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(await screen.findByTestId('strength-value')).toHaveTextContent('3');
  });
});

describe('check-in', () => {
  it('names the missing mood and tag', async () => {
    await renderApp();
    await pressControl('Check in');

    await pressControl('Save check-in');

    expect(screen.getByText('Choose the heart that feels closest.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one feeling.')).toBeOnTheScreen();
  });

  it('raises the score while offline', async () => {
    await renderApp({ prepare: ({ services }) => services.connectivity.setOnline(false) });
    await pressControl('Check in');
    await pressControl('Heavy', 'radio');
    await pressControl('Longing', 'checkbox');

    await pressControl('Save check-in');
    await pressControl('Done');

    expect(await screen.findByTestId('strength-value')).toHaveTextContent('3');
  });

  it('keeps a typed note when the user declines to discard it', async () => {
    await renderApp();
    await pressControl('Check in');
    await enterText('A few words, if you like', 'Our song came on.');

    await pressControl('Close');
    await pressControl('Keep writing');

    expect(screen.getByDisplayValue('Our song came on.')).toBeOnTheScreen();
  });
});
