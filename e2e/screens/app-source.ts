// These modules hold only types or import react-native, so the tour reads them as text.
import { readFileSync } from 'node:fs';

function matchSource(path: string, pattern: RegExp) {
  const source = readFileSync(new URL(`../../mobile/src/${path}`, import.meta.url), 'utf8');
  const matches = [...source.matchAll(pattern)];
  if (matches.length === 0) throw new Error(`${path} has no match for pattern ${String(pattern)}`);
  return matches;
}

/** The routes that show a screen. `Tabs` is the navigator of the four tab routes. */
export function readRouteNames() {
  return matchSource('types/routes.ts', /^ {2}([A-Z]\w+):/gm)
    .map(([, name]) => String(name))
    .filter((name) => name !== 'Tabs');
}

export function readTextVariants() {
  const maxScales = new Map(
    matchSource('widgets/AppText.tsx', /^ {2}(\w+): ([\d.]+),$/gm).map(([, name, scale]) => [
      name,
      Number(scale),
    ]),
  );
  return matchSource('theme.ts', /(\w+): createTextStyle\('([\w-]+)', (\d+)/g).map(
    ([, name, fontFamily, fontSize]) => ({
      fontFamily: String(fontFamily),
      fontSize: Number(fontSize),
      maxScale: maxScales.get(name) ?? Infinity,
    }),
  );
}
