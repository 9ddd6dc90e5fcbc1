import { CalendarParseError } from './CalendarParseError';
import { parseContentLines } from './contentLines';

// These never nest, so a missing END line cannot hide the components that follow it.
const TOP_LEVEL_NAMES = new Set(['VEVENT', 'VTIMEZONE', 'VTODO', 'VJOURNAL', 'VFREEBUSY']);

/** `properties` maps a name, which is in upper case, to the content lines that have it. */
function createComponent(name, parent) {
  return { name, parent, properties: {}, children: [] };
}

/**
 * Returns the VCALENDAR component of `text`. Concatenated calendars are merged.
 * @throws {CalendarParseError} If there is none, or if the last one has no END line.
 */
export function parseComponents(text) {
  const calendar = createComponent('VCALENDAR', null);
  let openComponent = null;
  let hasCalendar = false;

  for (const line of parseContentLines(text)) {
    if (line.name !== 'BEGIN' && line.name !== 'END') {
      if (openComponent) (openComponent.properties[line.name] ??= []).push(line);
      continue;
    }
    const name = line.value.toUpperCase();
    if (name === 'VCALENDAR') {
      hasCalendar ||= line.name === 'BEGIN';
      openComponent = line.name === 'BEGIN' ? calendar : null;
    } else if (openComponent) {
      if (TOP_LEVEL_NAMES.has(name)) openComponent = calendar;
      openComponent =
        line.name === 'BEGIN'
          ? appendChild(openComponent, name)
          : (openComponent.parent ?? calendar);
    }
  }

  if (!hasCalendar) throw new CalendarParseError('invalidCalendar', 'text has no BEGIN:VCALENDAR');
  if (openComponent) throw new CalendarParseError('invalidCalendar', 'text has no END:VCALENDAR');
  return calendar;
}

function appendChild(parent, name) {
  const child = createComponent(name, parent);
  parent.children.push(child);
  return child;
}

export function getChildren(component, name) {
  return component.children.filter((child) => child.name === name);
}

/** Returns the value of the first property called `name`, or ''. */
export function getValue(component, name) {
  return component.properties[name]?.[0].value ?? '';
}

/** Returns one content line for each comma-separated value of every property called `name`. */
export function getListItems(component, name) {
  const lines = component.properties[name];
  if (!lines) return [];
  return lines
    .flatMap((line) => line.value.split(',').map((value) => ({ ...line, value: value.trim() })))
    .filter((line) => line.value !== '');
}
