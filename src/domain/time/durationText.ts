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
