import age from './age';
import calendar from './calendar';
import common from './common';
import countdown from './countdown';
import dates from './dates';
import failures from './failures';
import family from './family';
import holidays from './holidays';
import home from './home';
import importantDays from './importantDays';
import settings from './settings';
import sources from './sources';
import tools from './tools';
import validation from './validation';

export default {
  age,
  calendar,
  common,
  countdown,
  dates,
  failures,
  family,
  holidays,
  home,
  importantDays,
  settings,
  sources,
  tools,
  validation,
};
