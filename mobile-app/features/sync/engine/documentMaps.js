import isEqual from 'fast-deep-equal';

export function indexById(documents) {
  return Object.fromEntries(documents.map((document) => [document.id, document]));
}

/** Copies `next`, keeping the identity of each value that is unchanged from `previous`. */
export function reuseEqualValues(previous, next) {
  const result = {};
  for (const [key, value] of Object.entries(next)) {
    result[key] = isEqual(previous[key], value) ? previous[key] : value;
  }
  return result;
}
