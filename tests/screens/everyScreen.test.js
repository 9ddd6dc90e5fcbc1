import { screen } from 'expo-router/testing-library';
import { seedDatabase } from '../../dev/seeds/seedDatabase';
import { renderApp } from '../support/renderApp';

const CONTROL_ROLE_PATTERN = /^(button|link|radio|checkbox|switch|tab)$/;
const PATHS = [
  '/',
  '/important-days',
  '/family',
  '/calendar',
  '/tools',
  '/my-birthday',
  '/settings',
  '/member/member-0',
  '/member/form',
  '/important-day/day-0',
  '/important-day/form?id=day-0',
  '/calendar-sources',
  '/calendar-sources/add-ics',
  '/calendar-sources/holiday-directory',
  '/calendar-sources/holiday-directory/gbr',
  '/calendar-sources/holiday-directory/jpn/years',
  '/tools/age',
  '/tools/date-difference',
  '/tools/add-days',
];

function renderSample(path, device) {
  return renderApp(path, {
    device,
    prepare: (context) => seedDatabase(context, { seed: 'sample' }),
  });
}

test.each(PATHS)('every control on %s has a role and a name', async (path) => {
  await renderSample(path);

  const touchables = screen.root.findAll((node) => node.type === 'View' && node.props.onClick);
  const inputs = screen.root.findAll((node) => node.type === 'TextInput');

  expect(touchables.length).toBeGreaterThan(0);
  for (const touchable of touchables) expect(touchable.props.role).toMatch(CONTROL_ROLE_PATTERN);
  for (const control of [...screen.getAllByRole(CONTROL_ROLE_PATTERN), ...inputs]) {
    expect(control).toHaveAccessibleName(/\p{L}|\d/u);
  }
});

test.each(PATHS)('%s opens offline without an error or a request', async (path) => {
  const { context } = await renderSample(path, { isOffline: true });

  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(screen.queryByText(/^Couldn't|went wrong/)).toBeNull();
  expect(context.httpClient.getText).not.toHaveBeenCalled();
});
