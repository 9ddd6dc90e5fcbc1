import { screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';
import { getTypedDate, pressButton } from '../support/userActions';

const RECORDS = { members: [{ name: 'Ada', birthDate: '1990-01-13' }] };

test.each([
  '/',
  '/family',
  '/important-days',
  '/calendar',
  '/calendar-sources',
  '/calendar-sources/holiday-directory',
  '/member/member-0',
])('%s reports a failed read', async (path) => {
  await renderApp(path, { records: RECORDS, device: { fault: 'read' } });

  expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
});

test('Retry loads the records after a failed read', async () => {
  const { device } = await renderApp('/family', { records: RECORDS, device: { fault: 'read' } });

  device.fault = null;
  await pressButton('Retry');

  expect(screen.getByText('1 person')).toBeOnTheScreen();
});

test('shows no empty state while records load', async () => {
  await renderApp('/family', { records: RECORDS, device: { fault: 'slow' } });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Whose birthday is next?')).toBeNull();
});

test('opens the same records on Retry after the database failed to open', async () => {
  const { device } = await renderApp('/', { records: RECORDS, device: { fault: 'open' } });
  expect(screen.getByText("Couldn't open your records")).toBeOnTheScreen();

  device.fault = null;
  await pressButton('Retry');

  expect(screen.getByText('Ada')).toBeOnTheScreen();
});

test('asks for an update if the database is from a newer version', async () => {
  await renderApp('/', { device: { fault: 'newer' } });

  expect(screen.getByText('Update Sunlap to continue')).toBeOnTheScreen();
});

test('catches an error thrown while rendering', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp('/', { records: RECORDS, device: { fault: 'corrupt' } });

  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test.each([
  '/member/unknown',
  '/member/form?id=unknown',
  '/member/form?id=a&id=b',
  '/important-day/unknown',
  '/important-day/form?id=unknown',
  "/calendar-event/'%20OR%201",
  '/calendar-sources/holiday-directory/xyz',
  '/calendar-sources/holiday-directory/xyz/years',
  '/calendar-sources/holiday-directory/gbr/years?region=xyz',
  '/calendar-sources/holiday-directory/gbr/years',
])('%s says that the record is not there', async (path) => {
  await renderApp(path);

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

test.each([
  ['/member/form?birthDate=2027-02-30', 'Birth date'],
  ['/important-day/form?date=soon', 'Date'],
  ['/important-day/form?date=2027-01-01&date=2027-01-02', 'Date'],
])('%s ignores its malformed date', async (path, label) => {
  await renderApp(path);

  expect(getTypedDate(label)).toBe('--');
});

test('leads Home from an unknown route', async () => {
  await renderApp('/nowhere');

  await pressButton('Go to Home');

  expect(screen).toHavePathname('/');
});
