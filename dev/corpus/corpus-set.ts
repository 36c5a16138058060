export interface CorpusResult {
  /** The file or case that was checked. */
  name: string;
  isMatch: boolean;
  /** The mismatch with both values, or the reason for an accepted difference. */
  detail?: string;
}

export interface CorpusSet {
  name: string;
  /** Relative to the corpus directory. The set runs only if all of them exist. */
  requiredPaths: string[];
  checkSet(corpusDirectory: string): Promise<CorpusResult[]>;
}
