export interface LegalDocument {
  title: string;
  summary: string;
  sections: { title: string; paragraphs: string[] }[];
}
