const QUOTED_HEAD_PATTERN = /^[^":]*(?:"[^"]*"[^":]*){1,50}(?=:)/;
const TIME_ZONE_PARAMETER_PATTERN = /;TZID=(?:"([^"]*)"|([^;]*))/i;

/** Joins folded lines (RFC 5545 section 3.1) and drops empty ones. Accepts CRLF, LF and CR. */
function unfoldLines(text) {
  const lines = [];
  for (const line of text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n')) {
    if (line[0] === ' ' || line[0] === '\t') lines[lines.length - 1] += line.slice(1);
    else if (line !== '') lines.push(line);
  }
  return lines;
}

/** Returns the name and parameters, which end at the first colon outside quotes, or ''. */
function findHead(line) {
  const head = line.slice(0, Math.max(line.indexOf(':'), 0));
  return head.includes('"') ? (QUOTED_HEAD_PATTERN.exec(line)?.[0] ?? head) : head;
}

function parseHead(head) {
  const timeZoneMatch = TIME_ZONE_PARAMETER_PATTERN.exec(head);
  return {
    name: head.split(';', 1)[0].trim().toUpperCase(),
    timeZoneId: timeZoneMatch && (timeZoneMatch[1] ?? timeZoneMatch[2]).trim(),
  };
}

/**
 * Returns `{name, timeZoneId, value}` for each line of `text` that has a name and a value. `name`
 * is in upper case, and `timeZoneId` is the TZID parameter or null.
 */
export function parseContentLines(text) {
  const parsedHeads = new Map();
  const contentLines = [];
  // `trimStart` also removes a byte order mark.
  for (const line of unfoldLines(text.replaceAll('\0', '').trimStart())) {
    const head = findHead(line);
    const value = line.slice(head.length + 1).trim();
    if (head === '' || value === '') continue;

    if (!parsedHeads.has(head)) parsedHeads.set(head, parseHead(head));
    const { name, timeZoneId } = parsedHeads.get(head);
    contentLines.push({ name, timeZoneId, value });
  }
  return contentLines;
}
