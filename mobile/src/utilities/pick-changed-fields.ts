/** The fields of `body` that differ from `original`, so that an edit overwrites nothing else. */
export function pickChangedFields<Body extends object>(
  body: Body,
  original: { [Name in keyof Body]?: unknown },
): Partial<Body> {
  return Object.fromEntries(
    Object.entries(body).filter(([name, value]) => value !== original[name as keyof Body]),
  ) as Partial<Body>;
}
