export interface LegalDocument {
  title: string;
  /** The whole page in a sentence or two. */
  summary: string;
  sections: readonly { heading: string; paragraphs: readonly string[] }[];
}
