import { foldText, isTimeZone, normalizeLine } from '@twomugs/domain';
import TIME_ZONE_NAMES from '@vvo/tzdb/time-zones-names.json';

const MAX_RESULT_COUNT = 12;

export const formatZoneName = (timeZone) => timeZone.replaceAll('_', ' ');

/** The IANA names that contain `query`, ignoring case, accents and underscores. */
export function searchTimeZones(query) {
  const searchText = foldText(normalizeLine(formatZoneName(query)));
  return TIME_ZONE_NAMES.filter((name) => formatZoneName(name).toLowerCase().includes(searchText))
    .slice(0, MAX_RESULT_COUNT)
    .filter(isTimeZone);
}
