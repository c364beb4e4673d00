/** Counts as the server does; `String.length` counts UTF-16 code units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the first character of each of the first two words of `name`. */
export function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
