import deburr from 'lodash/deburr';

/** Removes case, accents and the curly apostrophe that iOS substitutes while typing. */
export function foldText(text) {
  return deburr(text.normalize('NFKD')).toLowerCase().replaceAll('’', "'");
}

/**
 * Returns `searchItems(query)`, which keeps the `items` whose text contains every word of `query`.
 * The texts are folded once, on the first search.
 */
export function createSearch(items, getText) {
  let foldedTexts;
  return function searchItems(query) {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    foldedTexts ??= items.map((item) => foldText(getText(item)));
    return items.filter((_item, index) => words.every((word) => foldedTexts[index].includes(word)));
  };
}
