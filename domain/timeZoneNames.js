// A phone's zone database may lack a new name. Each group has the same current clock rules.
const EQUIVALENT_ZONES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['UTC', 'Etc/UTC', 'GMT'],
];

const supportedZoneNames = new Map();

function isKnownToIntl(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function findSupportedZoneName(timeZone) {
  // Intl reads an undefined zone as the device's, and some engines accept a bare offset.
  if (typeof timeZone !== 'string' || !/^[A-Za-z]/.test(timeZone)) return undefined;
  if (!supportedZoneNames.has(timeZone)) {
    const equivalents = EQUIVALENT_ZONES.find((names) => names.includes(timeZone)) ?? [];
    const supportedName = [timeZone, ...equivalents].find(isKnownToIntl);
    if (supportedName) supportedZoneNames.set(timeZone, supportedName);
  }
  return supportedZoneNames.get(timeZone);
}

export function isTimeZone(value) {
  return findSupportedZoneName(value) !== undefined;
}

/** The spelling of `timeZone` that this device knows. */
export function resolveZoneName(timeZone) {
  const supportedName = findSupportedZoneName(timeZone);
  if (!supportedName) throw new RangeError(`timeZone must be an IANA name, got ${timeZone}`);
  return supportedName;
}
