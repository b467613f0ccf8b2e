/** How much each thing about his face counts in a style's score. */
export interface RankingWeights {
  /** Per squared standard deviation between his face and the one that a style does most for. */
  length: number;
  breadth: number;
  /** Per step of a haircut's demand. */
  demand: number;
  /** For a classic of the families that he is near. */
  classic: number;
  /** For an outline that those families avoid. */
  avoided: number;
}

// `npm run bench:styles -- --fit` prints these.
export const RANKING_WEIGHTS: RankingWeights = {
  length: 0.5,
  breadth: 0.3,
  demand: 1.4,
  classic: 1.2,
  avoided: 2,
};
