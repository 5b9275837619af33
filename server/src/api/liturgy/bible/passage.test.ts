import { describe, expect, test } from 'vitest';

import { BOOKS } from './books';
import { DEFAULT_TRANSLATION } from './default-translation';
import { findMisnumberedChapters } from './numbering-check';
import { readPassage } from './passage';
import type { Translation } from './translation';

/** A complete Bible in which the text of each verse is its own reference. */
function createReferenceTranslation(missingReference?: string): Translation {
  return {
    name: 'references',
    loadVerses: async ({ code, verseCounts }) =>
      verseCounts
        .flatMap((verseCount, chapterIndex) =>
          Array.from({ length: verseCount }, (_, verseIndex) => ({
            chapter: chapterIndex + 1,
            firstNumber: verseIndex + 1,
            lastNumber: verseIndex + 1,
            text: ` ${code}${chapterIndex + 1}:${verseIndex + 1}`,
          })),
        )
        .filter(({ text }) => text.trim() !== missingReference),
  };
}

async function readText(citation: string, translation = DEFAULT_TRANSLATION) {
  return (await readPassage(citation, [translation]))?.text ?? null;
}

describe('verse numbers that differ from the lectionary', () => {
  test.each([
    ['Psalm 23:1-3a, 3b-4', 'The LORD is my shepherd', 'they comfort me.'],
    ['Psalm 19:2-3', 'The heavens declare the glory of God', 'they display knowledge.'],
    ['Psalm 51:3-4, 17', 'Have mercy on me, God', 'will declare your praise.'],
    ['Psalm 13:6ab, 6c', 'But I trust in your loving kindness', 'he has been good to me.'],
    ['Psalm 42:2; 43:3', 'As the deer pants', 'to your tents.'],
    ['Genesis 32:23-33', 'He rose up that night', 'in the sinew of the hip.'],
    ['Exodus 22:20-26', '“You shall not wrong an alien', 'for I am gracious.'],
    ['1 Samuel 24:3-21', 'Then Saul took three thousand', 'established in your hand.'],
    ['2 Samuel 18:30-19:3', 'The king said', '“The king grieves for his son.”'],
    ['Isaiah 8:23-9:3', 'But there shall be no more gloom', 'as in the day of Midian.'],
    ['Isaiah 63:16b-17, 19b; 64:2-7', 'For you are our Father', 'the work of your hand.'],
    ['Daniel 3:91-92, 95', 'Then Nebuchadnezzar the king was astonished', 'except their own God.'],
    ['Daniel 6:12-28', 'Then these men assembled', 'from the power of the lions.”'],
    ['Hosea 2:16, 17b-18, 21-22', '“Therefore behold, I will allure her', 'you shall know the LORD.'],
    ['Hosea 14:2-10', 'Israel, return to the LORD your God', 'the rebellious stumble in them.'],
    ['Joel 4:12-21', '“Let the nations arouse themselves', 'the LORD dwells in Zion.”'],
    ['Jonah 1:1-2:1, 11', 'Now the LORD’s word came to Jonah', 'on the dry land.'],
    ['Micah 5:1-3', 'But you, Bethlehem Ephrathah', 'to the ends of the earth.'],
    ['Nahum 2:1, 3; 3:1-3, 6-7', 'Behold, on the mountains the feet', 'comforters for you?”'],
    ['Zechariah 2:14-17', 'Sing and rejoice, daughter of Zion', 'his holy habitation!”'],
    ['Malachi 3:1-4, 23-24', '“Behold, I send my messenger', 'strike the earth with a curse.”'],
    ['Romans 16:25-27', 'Now to him who is able to establish you', 'glory forever! Amen.'],
    ['2 Corinthians 13:11-13', 'Finally, brothers, rejoice', 'Holy Spirit be with you all. Amen.'],
    ['Acts 8:26-40', 'But an angel of the Lord spoke to Philip', 'until he came to Caesarea.'],
    ['Luke 17:26-37', 'As it was in the days of Noah', 'also be gathered together.”'],
  ])('%s opens with "%s"', async (citation, expectedOpening, expectedEnding) => {
    const text = await readText(citation);
    expect(text?.slice(0, expectedOpening.length)).toBe(expectedOpening);
    expect(text?.slice(-expectedEnding.length)).toBe(expectedEnding);
  });

  test.each([
    ['Isaiah 63:19b; 64:2', 'ISA63:19 ISA64:1 ISA64:3'],
    ['Esther C:12, 14-16, 23-25', 'ESG4:29 ESG4:31 ESG4:32 ESG4:33 ESG4:40 ESG4:41 ESG4:42'],
    ['Daniel 3:52, 53, 54, 55, 56', 'DAG3:52 DAG3:53 DAG3:54 DAG3:56 DAG3:55 DAG3:57'],
    ['Sirach 17:20-24', 'SIR17:24 SIR17:25 SIR17:26 SIR17:27 SIR17:28 SIR17:29'],
    ['Wisdom 11:25-12:2', 'WIS11:25 WIS11:26 WIS12:1 WIS12:2'],
  ])('%s selects %s', async (citation, expectedReferences) => {
    const text = await readText(citation, createReferenceTranslation());
    expect(text?.replaceAll('\n\n', ' ')).toBe(expectedReferences);
  });

  test.each([
    'Tobit 13:2, 3-4a, 4befghn, 7-8',
    'Sirach 26:1-4',
    'Daniel 3:24-25',
    'Baruch 3:38',
    'Psalm 51:1-3',
  ])('%s has no certain equivalent, so it has no text', async (citation) => {
    expect(await readText(citation, createReferenceTranslation())).toBeNull();
  });

  test('every book of the default translation has the expected verse counts', async () => {
    for (const book of BOOKS) {
      expect(findMisnumberedChapters(book, await DEFAULT_TRANSLATION.loadVerses(book)), book.name).toEqual(
        [],
      );
    }
  });
});

describe('layout', () => {
  test('prose runs on within a paragraph, and poetry keeps its lines', async () => {
    expect(await readText('Matthew 4:13-15')).toMatch(
      /^Leaving Nazareth, .* Naphtali, that it .* saying,\n\n“The land of .*,\ntoward the sea, .*,\nGalilee of the Gentiles,$/,
    );
  });

  test('ranges keep their order, each is a stanza, and a shared verse appears once', async () => {
    expect(await readText('Psalm 29:9, 1-2a, 2b-3, 3', createReferenceTranslation())).toBe(
      'PSA29:9\n\nPSA29:1 PSA29:2\n\nPSA29:3',
    );
  });
});

describe('missing text', () => {
  test('a deuterocanonical book is not in the default translation', async () => {
    expect(await readText('Wisdom 7:7-11')).toBeNull();
  });

  test('a translation that lacks one verse yields the whole reading to the next', async () => {
    const translations = [createReferenceTranslation('MRK1:15'), DEFAULT_TRANSLATION];
    expect((await readPassage('Mark 1:14-20', translations))?.translationName).toBe(DEFAULT_TRANSLATION.name);
    expect((await readPassage('Mark 1:21-28', translations))?.translationName).toBe('references');
  });
});
