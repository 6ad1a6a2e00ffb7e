// The fragment is LAT,LON,ACCURACY,TIME,NUMBER,CHECK, and CHECK covers everything before it.
const FRAGMENT_PATTERN =
  /^#((-?\d{1,2}\.\d{5}),(-?\d{1,3}\.\d{5}),(\d{1,8}),(\d{1,10}),(\d{2,6})),(\d{4})$/;
const CHECKSUM_MULTIPLIER = 31;
const CHECKSUM_MODULUS = 9973;

function computeChecksum(payload) {
  return [...payload].reduce(
    (sum, character) => (sum * CHECKSUM_MULTIPLIER + character.charCodeAt(0)) % CHECKSUM_MODULUS,
    0,
  );
}

/** Returns the link's values, or null if `fragment` is truncated, altered or out of range. */
export function parseLink(fragment) {
  // Some messaging apps percent-encode commas.
  const match = FRAGMENT_PATTERN.exec(fragment.replace(/%2C/gi, ','));
  if (!match) return null;
  const [, payload, lat, lon, accuracyM, unixSeconds, emergencyNumber, checksum] = match;
  if (computeChecksum(payload) !== Number(checksum)) return null;
  if (Math.abs(Number(lat)) > 90 || Math.abs(Number(lon)) > 180) return null;
  return {
    lat: Number(lat),
    lon: Number(lon),
    coordinates: `${lat},${lon}`,
    accuracyM: Number(accuracyM),
    recordedAt: Number(unixSeconds) * 1000,
    emergencyNumber,
  };
}

/** Returns a URL that opens the phone's own maps app. Apple's systems do not handle `geo:`. */
export function buildMapsUrl({ coordinates }, userAgent) {
  return /iPhone|iPad|Macintosh/.test(userAgent)
    ? `maps:?ll=${coordinates}&q=${coordinates}`
    : `geo:${coordinates}?q=${coordinates}`;
}
