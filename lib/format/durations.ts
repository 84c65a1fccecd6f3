/** A ride, a workout or a week: "45m", "1h" or "1h 15m". */
export function formatDuration(sec: number): string {
  const allMinutes = Math.round(sec / 60);
  const hours = Math.floor(allMinutes / 60);
  const minutes = allMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** An interval or a best effort: "30 s", "1 min 30 s" or "60 min", and in hours beyond that. */
export function formatEffort(sec: number): string {
  if (sec > 3600) return formatDuration(sec);
  const minutes = Math.floor(sec / 60);
  const seconds = sec % 60;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

/** A running clock: "4:42" or "1:04:42". */
export function formatClock(sec: number): string {
  const [hours, minutes, seconds] = [sec / 3600, (sec / 60) % 60, sec % 60].map(Math.floor);
  const [first, ...rest] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}
