import type { VNode } from 'preact';
import type { Locale } from '../../utils/locales.js';
import { DELETION_TEXTS, type DeletionError } from './deletion-page.texts.js';

export interface DeletionForm {
  email: string;
  /** Absent in the first step, which asks for the address. */
  code?: string;
  deleteContent: boolean;
}

interface FormProps {
  locale: Locale;
  form: DeletionForm;
  error?: DeletionError;
}

function FieldError({ locale, error }: FormProps): VNode | null {
  if (!error) return null;
  return (
    <span class="field-error" role="alert">
      {DELETION_TEXTS[locale].errors[error]}
    </span>
  );
}

function EmailFields(props: FormProps): VNode {
  const texts = DELETION_TEXTS[props.locale];
  return (
    <>
      <label class="field">
        {texts.emailLabel}
        <input
          name="email"
          type="email"
          autocomplete="email"
          required
          value={props.form.email}
          aria-invalid={props.error === 'email_invalid'}
        />
        <FieldError {...props} />
      </label>
      <button class="button">{texts.sendCode}</button>
      <p class="caption">{texts.appHint}</p>
    </>
  );
}

function CodeFields(props: FormProps): VNode {
  const { locale, form, error } = props;
  const texts = DELETION_TEXTS[locale];
  return (
    <>
      <p class="notice">
        {texts.codeSent} {form.email}
      </p>
      <input type="hidden" name="email" value={form.email} />
      <label class="field">
        {texts.codeLabel}
        <input
          name="code"
          autocomplete="one-time-code"
          autocapitalize="characters"
          required
          value={form.code}
          aria-invalid={error === 'code_invalid'}
        />
        <FieldError {...props} />
      </label>
      <label class="checkbox">
        <input type="checkbox" name="deleteContent" checked={form.deleteContent} />
        {texts.deleteContent}
      </label>
      <button class="button danger">{texts.confirm}</button>
      <a class="button secondary" href={`?lang=${locale}`}>
        {texts.restart}
      </a>
    </>
  );
}

export function DeletionCard(props: FormProps): VNode {
  const texts = DELETION_TEXTS[props.locale];
  return (
    <form class="card" method="post">
      <h1>{texts.title}</h1>
      <p class="secondary">{texts.effect}</p>
      {props.form.code === undefined ? <EmailFields {...props} /> : <CodeFields {...props} />}
    </form>
  );
}
