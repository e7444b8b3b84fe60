import { z } from 'zod';
import { localeSchema } from '../../http/schemas.js';

export const LEGAL_DOCUMENT_NAMES = ['privacy', 'terms'] as const;

export const legalParamsSchema = z.object({ document: z.enum(LEGAL_DOCUMENT_NAMES) });

export const legalQuerySchema = z.object({ locale: localeSchema.default('en') });

export const legalDocumentSchema = z
  .object({
    title: z.string(),
    summary: z.string(),
    updatedOn: z.iso.date(),
    sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
  })
  .meta({ id: 'LegalDocument' });

export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];
export type LegalDocument = z.output<typeof legalDocumentSchema>;
