import sortBy from 'lodash/sortBy';
import { getAge, getNextBirthday } from './age';
import { countDays, formatEpochDay, getAnniversary, getEpochDay, splitDate } from './calendarDate';

const EARLY_MILESTONE_AGES = [1, 18, 21];
const MILESTONE_AGE_INTERVAL = 10;
const MILESTONE_DAY_INTERVAL = 1000;

export function isMilestoneAge(age) {
  return age > 0 && (age % MILESTONE_AGE_INTERVAL === 0 || EARLY_MILESTONE_AGES.includes(age));
}

function getBirthdayMilestone(birthDate, today) {
  let age = getNextBirthday(birthDate, today).turningAge;
  while (!isMilestoneAge(age)) age += 1;
  const date = getAnniversary(birthDate, splitDate(birthDate).year + age);
  return { kind: 'birthday', count: age, date };
}

function getDayMilestone(birthDate, today) {
  const intervalCount = Math.ceil(getAge(birthDate, today).totalDays / MILESTONE_DAY_INTERVAL);
  const dayCount = Math.max(intervalCount, 1) * MILESTONE_DAY_INTERVAL;
  return { kind: 'days', count: dayCount, date: formatEpochDay(getEpochDay(birthDate) + dayCount) };
}

/** Returns the next milestone of each kind as `{kind, count, date}`, soonest first. */
export function listNextMilestones(birthDate, today) {
  const milestones = [getBirthdayMilestone(birthDate, today), getDayMilestone(birthDate, today)];
  return sortBy(milestones, (milestone) => countDays(today, milestone.date));
}
