/** Formats 75 as `1:15` and -30 as `−0:30`. */
export function formatMinutes(minutes: number): string {
  const magnitude = Math.abs(minutes);
  const text = `${Math.floor(magnitude / 60)}:${String(magnitude % 60).padStart(2, '0')}`;
  return minutes < 0 ? `−${text}` : text;
}

/** Formats 4062 as `1:07:42`. */
export function formatSeconds(seconds: number): string {
  return `${formatMinutes(Math.floor(seconds / 60))}:${String(seconds % 60).padStart(2, '0')}`;
}

const HOURS_AND_MINUTES_PATTERN = /^(\d{1,4})(?::|h|std\.?)([0-5]\d)(?:h|m|min\.?|std\.?)?$/;
const DECIMAL_HOURS_PATTERN = /^(\d{1,4}|\d{0,4}[.,]\d{1,2})(?:h|std\.?)?$/;
const MINUTES_PATTERN = /^(\d{1,5})(?:m|min\.?)$/;

/** Parses `1:30`, `1h30`, `1,5`, `1.5 h` and `90 min` as 90. Returns `null` for any other form. */
export function parseMinutes(text: string): number | null {
  const compactText = text
    .trim()
    .toLowerCase()
    .replace(/\s*([a-z:.]+)\s*/g, '$1');
  const [, hours, minutes] = HOURS_AND_MINUTES_PATTERN.exec(compactText) ?? [];
  if (hours && minutes) {
    return Number(hours) * 60 + Number(minutes);
  }
  const [, decimalHours] = DECIMAL_HOURS_PATTERN.exec(compactText) ?? [];
  if (decimalHours) {
    return Math.round(Number(decimalHours.replace(',', '.')) * 60);
  }
  const [, onlyMinutes] = MINUTES_PATTERN.exec(compactText) ?? [];
  return onlyMinutes ? Number(onlyMinutes) : null;
}
