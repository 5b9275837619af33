export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Examples: `Pending (2)`, and `Pending` for a count of 0. */
export function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} (${count})` : label;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first character of the first and the last word. */
export function getInitials(displayName: string): string {
  const words = displayName.split(' ');
  return [words[0], words.length > 1 ? words.at(-1) : '']
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Inserts a zero-width space, so that an email that needs two lines wraps before its domain. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200B@');
}
