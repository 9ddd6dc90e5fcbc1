import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { flushUpdates, renderApp } from '../support/renderApp';
import { listButtonNames } from '../support/userActions';

function advanceClock(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function resumeApp() {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  act(() => listeners.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}

beforeEach(() => AppState.addEventListener.mockClear());

test.each([
  ['America/Los_Angeles', '2027-12-09T07:30:00Z'],
  ['Pacific/Auckland', '2027-12-08T10:30:00Z'],
])('counts one day at 23:30 on the eve of a birthday in %s', async (timeZone, now) => {
  await renderApp('/', { now, device: { timeZone }, records: { birthDate: '1983-12-09' } });

  expect(screen.getByLabelText('in 1 day')).toBeOnTheScreen();
});

test('shows the birthday at midnight on an open screen', async () => {
  await renderApp('/', { now: '2027-03-13T23:59:00Z', records: { birthDate: '1990-03-14' } });

  await advanceClock(60_000);

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByLabelText('37 years 0 months 0 days')).toBeOnTheScreen();
});

test('sorts the family again at midnight', async () => {
  const members = [
    { name: 'Ada', birthDate: '1980-03-13' },
    { name: 'Bo', birthDate: '1990-03-14' },
  ];
  await renderApp('/family', { now: '2027-03-13T23:59:00Z', records: { members } });

  await advanceClock(60_000);

  expect(listButtonNames(/, Age /)).toEqual([
    'Bo, Age 37, Turns 37 today, Today',
    'Ada, Age 47, Turns 48 on Mon 13 Mar, in 365 days',
  ]);
});

test('follows the clock on resume', async () => {
  await renderApp('/');

  jest.setSystemTime(Date.now() + 3 * 86_400_000);
  await resumeApp();

  expect(screen.getByText('Wednesday 13 January')).toBeOnTheScreen();
});

test('follows a time zone change while in the foreground', async () => {
  const { device } = await renderApp('/');

  device.timeZone = 'Pacific/Auckland';
  await advanceClock(30_000);

  expect(screen.getByText('Monday 11 January')).toBeOnTheScreen();
});
