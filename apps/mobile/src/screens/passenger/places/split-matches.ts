const WORD_PATTERN = /([0-9a-zа-яё]+)/i;

export type LabelPart = { text: string; isMatch: boolean };

function normalizeText(text: string) {
  return text.toLowerCase().replaceAll('ё', 'е');
}

/** Splits `label` so that each word's prefix that equals a word of `query` is a matching part. */
export function splitMatches(label: string, query: string): LabelPart[] {
  const queryWords = normalizeText(query)
    .split(WORD_PATTERN)
    .filter((text) => WORD_PATTERN.test(text));

  return label
    .split(WORD_PATTERN)
    .flatMap((text) => {
      const prefixes = queryWords.filter((word) => normalizeText(text).startsWith(word));
      const matchLength = Math.max(0, ...prefixes.map((prefix) => prefix.length));
      return [
        { text: text.slice(0, matchLength), isMatch: true },
        { text: text.slice(matchLength), isMatch: false },
      ];
    })
    .filter(({ text }) => text !== '');
}
