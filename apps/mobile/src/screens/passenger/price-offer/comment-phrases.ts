const SEPARATOR = ', ';

function splitPhrases(comment: string): string[] {
  return comment.split(SEPARATOR).filter((phrase) => phrase.trim() !== '');
}

export function hasPhrase(comment: string, phrase: string): boolean {
  return splitPhrases(comment).some((other) => other.trim() === phrase);
}

/** Removes `phrase` from the comma-separated `comment`, or appends it when it is absent. */
export function togglePhrase(comment: string, phrase: string): string {
  const otherPhrases = splitPhrases(comment.trim()).filter((other) => other.trim() !== phrase);
  return (hasPhrase(comment, phrase) ? otherPhrases : [...otherPhrases, phrase]).join(SEPARATOR);
}
