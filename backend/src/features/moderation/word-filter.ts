import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { invalid } from '../../refusal';

// The library's names for its slur patterns. Ordinary swearing is trash talk and stays.
const SLURS = new Set(
  'abeed africoon arabush boonga chingchong chink dyke fag kike nigger retard spastic tranny'.split(
    ' ',
  ),
);

const slurs = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf((phrase) => !SLURS.has(phrase.metadata?.originalWord ?? ''));
const matcher = new RegExpMatcher({ ...slurs.build(), ...englishRecommendedTransformers });

/** Refuses text that other players will read if it holds a slur. Keys are the fields to blame. */
export function refuseSlurs(fields: Record<string, string | null | undefined>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (text && matcher.hasMatch(text))
      throw invalid(field, 'That contains a word we do not allow.');
  }
}
