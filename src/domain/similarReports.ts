import type { Post, PostCategory } from '../services/api/generated';
import { normalizeText } from '../utils/normalizeText';
import { getDistanceInMeters, type Coordinates } from './geography';
import { acceptsReactions, isOpenReport } from './posts';
import { stopWords } from './stopWords';

const MAX_DISTANCE_METERS = 150;
const MIN_SHARED_WORD_COUNT = 2;
const MIN_WORD_LENGTH = 3;

interface IndexedReport {
  post: Post;
  words: Set<string>;
}

interface NewReport {
  category: PostCategory | undefined;
  text: string;
  location: Coordinates | undefined;
}

export interface SimilarReport {
  post: Post;
  /** Undefined unless both reports have a location. */
  distanceMeters: number | undefined;
  sharedWordCount: number;
}

function extractSignificantWords(text: string): Set<string> {
  const words = normalizeText(text).split(/[^\p{L}\p{N}]+/u);
  return new Set(words.filter(word => word.length >= MIN_WORD_LENGTH && !stopWords.has(word)));
}

/** Extracts the words of the public open reports once, so that a keystroke does not. */
export function indexReports(posts: readonly Post[]): IndexedReport[] {
  return posts
    .filter(post => isOpenReport(post) && acceptsReactions(post))
    .map(post => ({ post, words: extractSignificantWords(post.text) }));
}

function countMatchedCriteria({
  distanceMeters = Infinity,
  sharedWordCount,
}: SimilarReport): number {
  const isNearby = distanceMeters <= MAX_DISTANCE_METERS;
  const sharesWords = sharedWordCount >= MIN_SHARED_WORD_COUNT;
  return Number(isNearby) + Number(sharesWords);
}

function compareLikelihood(first: SimilarReport, second: SimilarReport): number {
  return (
    countMatchedCriteria(second) - countMatchedCriteria(first) ||
    (first.distanceMeters ?? Number.MAX_VALUE) - (second.distanceMeters ?? Number.MAX_VALUE) ||
    second.sharedWordCount - first.sharedWordCount
  );
}

/** The reports of the same category that are nearby or share words, the likeliest duplicate first. */
export function findSimilarReports(
  index: readonly IndexedReport[],
  { category, text, location }: NewReport,
): SimilarReport[] {
  const newWords = [...extractSignificantWords(text)];
  return index
    .filter(({ post }) => post.category === category)
    .map(({ post, words }) => ({
      post,
      distanceMeters: location && post.location && getDistanceInMeters(location, post.location),
      sharedWordCount: newWords.filter(word => words.has(word)).length,
    }))
    .filter(report => countMatchedCriteria(report) > 0)
    .sort(compareLikelihood);
}
