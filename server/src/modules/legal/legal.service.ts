import { getContactEmail, type Settings } from '../../settings.js';
import type { Locale } from '../../utils/locales.js';
import type { LegalDocument, LegalDocumentName } from './legal.schemas.js';
import { PRIVACY_NOTICE } from './privacy.texts.js';
import { TERMS } from './terms.texts.js';

const DOCUMENTS = { privacy: PRIVACY_NOTICE, terms: TERMS };

const CONTACT_TEXTS = {
  en: { heading: 'Contact', lead: 'For a question, a complaint or a request, write to' },
  vi: { heading: 'Liên hệ', lead: 'Nếu có câu hỏi, khiếu nại hay yêu cầu, bạn hãy gửi thư tới' },
};

export function getLegalDocument(
  settings: Settings,
  name: LegalDocumentName,
  locale: Locale,
): LegalDocument {
  const document = DOCUMENTS[name][locale];
  const { heading, lead } = CONTACT_TEXTS[locale];
  const contactSection = { heading, paragraphs: [`${lead} ${getContactEmail(settings)}.`] };
  return { ...document, sections: [...document.sections, contactSection] };
}
