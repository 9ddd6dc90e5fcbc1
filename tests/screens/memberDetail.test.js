import { screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/userActions';

const AMARA = { name: 'Amara', relationship: 'Mother', birthDate: '1957-01-19', notes: 'Dahlias' };

function renderMember(member) {
  return renderApp('/member/member-0', { records: { members: [member] } });
}

test('shows the age, the next birthday and the notes', async () => {
  await renderMember(AMARA);

  expect(screen.root).toHaveTextContent(/69years11months22days/);
  expect(screen.getByText('Turns 70 on Tuesday 19 January')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days lived, 25,558')).toBeOnTheScreen();
  expect(screen.getByText('Dahlias')).toBeOnTheScreen();
});

test('lists the next five birthdays with weekday and age', async () => {
  await renderMember({ name: 'Lea', birthDate: '2004-02-29' });

  const rows = screen.getAllByLabelText(/^\w+ \d+ Feb \d+, Turns/);

  expect(rows.map((row) => row.props['aria-label'].split(', in ')[0])).toEqual([
    'Sun 28 Feb 2027, Turns 23',
    'Tue 29 Feb 2028, Turns 24',
    'Wed 28 Feb 2029, Turns 25',
    'Thu 28 Feb 2030, Turns 26',
    'Fri 28 Feb 2031, Turns 27',
  ]);
});

test('hides everything that depends on an unknown year', async () => {
  await renderMember({ name: 'Bea', birthDate: '1900-11-23', yearUnknown: true });

  expect(screen.getByText('Birthday on Tuesday 23 November')).toBeOnTheScreen();
  expect(screen.queryByText(/1900|Turns|Days lived|Born|Milestones/)).toBeNull();
});

test('shows the age of someone really born in 1900', async () => {
  await renderMember({ name: 'Edith', birthDate: '1900-11-23' });

  expect(screen.getByText('Turns 127 on Tuesday 23 November')).toBeOnTheScreen();
});

test('shows an edit after saving it', async () => {
  await renderMember(AMARA);

  await pressButton('Edit');
  typeText('Name', 'Mum');
  await pressButton('Save');

  expect(screen).toHavePathname('/member/member-0');
  expect(screen.getByRole('heading', { name: 'Mum' })).toBeOnTheScreen();
});
