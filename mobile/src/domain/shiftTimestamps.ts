const TIMESTAMP_KEY = /At$|^at$|^timestamp$/;

/** Copies JSON data, adding `offsetMs` to every `Timestamp`: the fields `*At`, `at` and `timestamp`. */
export function shiftTimestamps<Data>(data: Data, offsetMs: number): Data {
  return JSON.parse(JSON.stringify(data), (key, value: unknown) =>
    typeof value === 'number' && TIMESTAMP_KEY.test(key) ? value + offsetMs : value,
  ) as Data;
}
