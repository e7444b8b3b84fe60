import express, { Router, type Response } from 'express';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { ApiError, ERROR_STATUSES } from '../../http/api-error.js';
import { getPageLocale, sendPage } from '../../pages/layout.js';
import { normalizeCode } from '../../utils/secrets.js';
import { limitAuthRequests } from '../auth/auth-request-limit.js';
import { emailSchema } from '../auth/auth.schemas.js';
import { sendEmailCode } from '../auth/email-codes.service.js';
import { deleteAccountByCode } from './account-deletion.service.js';
import { DeletionCard, type DeletionForm } from './deletion-forms.js';
import { DELETION_TEXTS, type DeletionError } from './deletion-page.texts.js';

const EMPTY_FORM = { email: '', deleteContent: false };
const SHOWN_ERROR_CODES = ['code_invalid', 'rate_limited', 'service_unavailable'] as const;

const formSchema = z
  .object({
    email: z.string(),
    code: z.string().optional(),
    deleteContent: z.stringbool().default(false),
  })
  .catch(EMPTY_FORM);

function sendForm(
  response: Response,
  form: DeletionForm,
  failure?: { error: DeletionError; status: number },
): void {
  const locale = getPageLocale(response.req);
  sendPage(response, {
    status: failure?.status,
    title: DELETION_TEXTS[locale].title,
    content: <DeletionCard locale={locale} form={form} error={failure?.error} />,
  });
}

function sendResult(response: Response, result: 'deleted' | 'missing'): void {
  const locale = getPageLocale(response.req);
  const texts = DELETION_TEXTS[locale];
  const { title, body } = texts[result];
  sendPage(response, {
    title,
    content: (
      <section class="card">
        <h1>{title}</h1>
        <p class="secondary">{body}</p>
        {result === 'missing' && (
          <a class="button secondary" href={`?lang=${locale}`}>
            {texts.changeEmail}
          </a>
        )}
      </section>
    ),
  });
}

async function submitForm(context: Context, response: Response, form: DeletionForm): Promise<void> {
  const email = emailSchema.safeParse(form.email).data;
  if (!email) {
    return sendForm(
      response,
      { ...EMPTY_FORM, email: form.email },
      { error: 'email_invalid', status: 400 },
    );
  }
  await limitAuthRequests(context, response.req);
  if (form.code === undefined) {
    const locale = getPageLocale(response.req);
    await sendEmailCode(context, { email, locale, purpose: 'account_deletion' });
    return sendForm(response, { ...form, email, code: '' });
  }
  const code = normalizeCode(form.code);
  const isDeleted = await deleteAccountByCode(context, { ...form, email, code });
  sendResult(response, isDeleted ? 'deleted' : 'missing');
}

/** Deletion without the app. Only the holder of the mailed code learns if the account exists. */
export function createDeletionRouter(context: Context): Router {
  const router = Router();
  router
    .route('/delete-account')
    .get((_request, response) => sendForm(response, EMPTY_FORM))
    .post(express.urlencoded({ limit: '2kb' }), async (request, response) => {
      const form = formSchema.parse(request.body);
      try {
        await submitForm(context, response, form);
      } catch (error) {
        const code = SHOWN_ERROR_CODES.find(
          (shownCode) => error instanceof ApiError && error.code === shownCode,
        );
        if (!code) throw error;
        if (code === 'service_unavailable') context.logger.error({ err: error }, 'Request failed');
        sendForm(response, form, { error: code, status: ERROR_STATUSES[code] });
      }
    });
  return router;
}
