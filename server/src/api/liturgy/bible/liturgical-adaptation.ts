const NAME_PATTERN = /\bYah(?:, Yahweh,|weh\b|\b)/g;

const SENTENCE_START_BEFORE = /(?:^|[.!?][”’ ]*\s|[“‘]|\n\n)$/;
const INTERJECTION_BEFORE = /\bO\s$/;
/** A word, or a noun or pronoun to which the name is in apposition: "I, the LORD". */
const THIRD_PERSON_BEFORE = /(?:\w|\b(?:I|King|God|Lord),)\s$/;
const PUNCTUATION_AFTER = /^(?: God)?(?: of Armies| (?:my|our) God)?[,.!?;:]/;
/** An apposition that leads to a third-person verb: "The LORD, the God of Israel, says". */
const THIRD_PERSON_AFTER =
  /^(?:,\s(?:your God|who makes|he is God|is)|[^.!?;“]*(?:\bsays|[,—]\s?(?:has|sent|he will)))\b/;

/**
 * Replaces "Yahweh", which Catholic worship does not pronounce, with "the LORD", or with "LORD" in direct
 * address. Also removes the degree sign with which some editions mark a plural "you".
 */
export function adaptForLiturgy(passageText: string): string {
  const text = passageText.replaceAll('°', '').replaceAll(/\bLord Yahweh\b/g, 'Lord GOD');
  return text.replaceAll(NAME_PATTERN, (name: string, offset: number) => {
    const textBefore = text.slice(0, offset);
    if (isDirectAddress(textBefore, text.slice(offset + name.length))) return 'LORD';
    return SENTENCE_START_BEFORE.test(textBefore) ? 'The LORD' : 'the LORD';
  });
}

function isDirectAddress(textBefore: string, textAfter: string): boolean {
  if (INTERJECTION_BEFORE.test(textBefore)) return true;
  return (
    PUNCTUATION_AFTER.test(textAfter) &&
    !THIRD_PERSON_BEFORE.test(textBefore) &&
    !THIRD_PERSON_AFTER.test(textAfter)
  );
}
