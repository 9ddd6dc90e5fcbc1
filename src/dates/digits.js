// Code points of the digit zero: Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

/** Replaces the digits that localized number pads produce with ASCII digits. */
export function normalizeDigits(text) {
  return text.replace(/[^\x20-\x7e]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
