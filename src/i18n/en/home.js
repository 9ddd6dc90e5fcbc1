export default {
  prompt: 'How old are you, to the day?',
  setBirthday: 'Set your birthday',
  openBirthdayHint: 'Opens My Birthday',
  comingUp: 'Coming up',
  emptyTitle: 'Nothing to count down to yet',
  emptyMessage: 'Birthdays, trips and holidays will line up here. They stay on this phone.',
};
