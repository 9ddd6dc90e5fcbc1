export default {
  title: 'Settings',
  weekStart: 'Week starts on',
  dateFormat: 'Date format',
  dateFormats: {
    system: 'Same as this phone',
    dmy: 'Day, month, year',
    mdy: 'Month, day, year',
    ymd: 'Year, month, day',
  },
  privacy: 'Privacy',
  privacyTitle: 'Your records stay on this phone',
  privacyStatement:
    "Sunlap has no account and sends no record anywhere; it contacts only the calendars that you add and the two holiday providers. Android's cloud backup is off. Your own backup of a whole iPhone includes the app's data.",
  version: 'Sunlap {{version}}',
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Your birthday, family, important days, calendars and settings will be erased from this phone. This cannot be undone.',
    keyword: 'DELETE',
    inputLabel: 'Type {{keyword}} to confirm',
    confirm: 'Delete everything',
  },
};
