import range from 'lodash/range';
import { isMilestoneAge, listNextMilestones } from '../../src/dates/milestones';

test('milestone ages are 1, 18, 21 and multiples of 10', () => {
  expect(range(0, 41).filter(isMilestoneAge)).toEqual([1, 10, 18, 20, 21, 30, 40]);
});

test('lists the next milestone of each kind, soonest first', () => {
  expect(listNextMilestones('1990-05-10', '2027-01-10')).toEqual([
    { kind: 'days', count: 14_000, date: '2028-09-07' },
    { kind: 'birthday', count: 40, date: '2030-05-10' },
  ]);
});

test('keeps a milestone that is today', () => {
  const [milestone] = listNextMilestones('1990-05-10', '2028-09-07');

  expect(milestone).toEqual({ kind: 'days', count: 14_000, date: '2028-09-07' });
});

test('does not count the day of birth as a milestone', () => {
  const milestones = listNextMilestones('2027-01-10', '2027-01-10');

  expect(milestones.map(({ count }) => count)).toEqual([1, 1000]);
});
