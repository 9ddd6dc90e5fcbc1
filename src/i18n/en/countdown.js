export default {
  upcoming_one: 'in {{count, number}} day',
  upcoming_other: 'in {{count, number}} days',
  today: 'Today',
  referenceDay: 'That day',
  ongoing: 'Ongoing',
  past_one: '{{count, number}} day ago',
  past_other: '{{count, number}} days ago',
  ringUnit: {
    upcoming_one: 'day to go',
    upcoming_other: 'days to go',
    past_one: 'day ago',
    past_other: 'days ago',
  },
};
