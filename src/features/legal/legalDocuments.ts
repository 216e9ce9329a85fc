import documents from '@/services/api/generated/legal.gen.json';

export type LegalPage = keyof typeof documents;

/** `npm run generate:api` copies these from the server, which serves the same text as web pages. */
export const LEGAL_DOCUMENTS = documents;
