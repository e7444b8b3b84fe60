import type { VNode } from 'preact';
import { formatDate, formatTime } from '../../pages/dates.js';
import type { Locale } from '../../utils/locales.js';
import { CITIES } from '../config/cities.rules.js';
import type { RewardView } from '../rewards/rewards.repository.js';
import { countIssuedRewards, getRewardStatus } from '../rewards/rewards.rules.js';
import type { WalletItem } from '../wallet/wallet.schemas.js';
import { SHOP_STYLES } from './shop-page.styles.js';
import { SHOP_TEXTS } from './shop-page.texts.js';
import type { CodeCheck } from './shops.service.js';

interface ShopPageProps {
  locale: Locale;
  reward: RewardView;
  check: CodeCheck | undefined;
  typedCode: string | undefined;
  now: Date;
}

const ICON_PATHS = { success: 'M14 25l7 7 13-15', danger: 'M16 16l16 16M32 16L16 32' };

function ResultIcon({ tone }: { tone: keyof typeof ICON_PATHS }): VNode {
  return (
    <svg width="48" height="48" viewBox="0 0 48 48" aria-hidden="true">
      <circle cx="24" cy="24" r="24" fill="currentColor" />
      <path
        d={ICON_PATHS[tone]}
        fill="none"
        stroke="var(--surface)"
        stroke-width="4"
        stroke-linecap="round"
        stroke-linejoin="round"
      />
    </svg>
  );
}

function describeValidity(validUntil: string, locale: Locale): string {
  return SHOP_TEXTS[locale].describeValidity(formatDate(validUntil, locale));
}

function describeItemDate({ redeemedAt, validUntil }: WalletItem, locale: Locale): string | null {
  if (!redeemedAt) return validUntil && describeValidity(validUntil, locale);
  const texts = SHOP_TEXTS[locale];
  // Every city shares one time zone.
  const { timeZone } = CITIES[0];
  return texts.describeRedemption(
    formatTime(redeemedAt, timeZone),
    formatDate(redeemedAt, locale, timeZone),
  );
}

function OfferCard({ locale, reward }: Pick<ShopPageProps, 'locale' | 'reward'>): VNode {
  return (
    <section class="card offer">
      <h1>{reward.shopName}</h1>
      <strong>{reward.offer}</strong>
      <p class="caption">
        {SHOP_TEXTS[locale].describeCreator(reward.creator?.displayName)}
        <br />
        {describeValidity(reward.validUntil, locale)}
      </p>
    </section>
  );
}

function CodeForm({
  locale,
  error,
  typedCode,
}: {
  locale: Locale;
  error: string | undefined;
  typedCode: string | undefined;
}): VNode {
  const texts = SHOP_TEXTS[locale];
  return (
    <form class="card" method="post">
      <label class="field">
        {texts.codeLabel}
        <input
          class="code-input"
          name="code"
          value={typedCode}
          required
          autofocus
          autocomplete="off"
          autocapitalize="characters"
          spellcheck={false}
          aria-invalid={error !== undefined}
          aria-describedby="code-help"
        />
      </label>
      <p id="code-help" class={error ? 'field-error' : 'caption'}>
        {error ?? texts.codeHelp}
      </p>
      <button class="button" name="action" value="check">
        {texts.check}
      </button>
    </form>
  );
}

function CodeResult({
  locale,
  check,
}: {
  locale: Locale;
  check: Extract<CodeCheck, { item: unknown }>;
}): VNode {
  const texts = SHOP_TEXTS[locale];
  const { result, item } = check;
  const tone = result === 'held' || result === 'accepted' ? 'success' : 'danger';
  return (
    <form class="card" method="post">
      <div class={`result ${tone}`}>
        <ResultIcon tone={tone} />
        <div>
          <h2>{texts.results[result].title}</h2>
          <p>{texts.results[result].advice}</p>
        </div>
      </div>
      <p class="code">{item.code?.replace(/^.{4}/, '$& ')}</p>
      <div>
        <strong>{item.offer}</strong>
        <p class="caption">{describeItemDate(item, locale)}</p>
      </div>
      <input type="hidden" name="code" value={item.code ?? ''} />
      {result === 'held' && (
        <button class="button" name="action" value="redeem">
          {texts.redeem}
        </button>
      )}
      <a class="button secondary" href={`?lang=${locale}`}>
        {texts.checkAnother}
      </a>
    </form>
  );
}

function Total({ label, count }: { label: string; count: number }): VNode {
  return (
    <div class="total">
      <dt class="caption">{label}</dt>
      <dd>{count}</dd>
    </div>
  );
}

function OfferTotals({
  locale,
  reward,
  now,
}: Pick<ShopPageProps, 'locale' | 'reward' | 'now'>): VNode {
  const texts = SHOP_TEXTS[locale];
  const status = getRewardStatus(reward, now);
  return (
    <form class="card" method="post">
      <div class="row">
        <h2>{texts.totals}</h2>
        <span class={`badge ${status === 'available' ? 'success' : 'warning'}`}>
          {texts.statuses[status]}
        </span>
      </div>
      <dl class="row">
        <Total label={texts.issued} count={countIssuedRewards(reward)} />
        <Total label={texts.redeemed} count={reward.redeemedCount} />
        <Total label={texts.remaining} count={reward.remaining} />
      </dl>
      {(status === 'available' || status === 'paused') && (
        <>
          <button
            class="button secondary"
            name="action"
            value={reward.isPaused ? 'resume' : 'pause'}
          >
            {reward.isPaused ? texts.resume : texts.pause}
          </button>
          <p class="caption">{texts.pauseHelp}</p>
        </>
      )}
    </form>
  );
}

export function ShopPage({ locale, reward, check, typedCode, now }: ShopPageProps): VNode {
  const texts = SHOP_TEXTS[locale];
  return (
    <>
      <style dangerouslySetInnerHTML={{ __html: SHOP_STYLES }} />
      <OfferCard locale={locale} reward={reward} />
      {check && 'item' in check ? (
        <CodeResult locale={locale} check={check} />
      ) : (
        <CodeForm
          locale={locale}
          error={check && texts.errors[check.result]}
          typedCode={typedCode}
        />
      )}
      <OfferTotals locale={locale} reward={reward} now={now} />
      <p class="caption">{texts.secrecy}</p>
    </>
  );
}

export function RevokedLinkCard({ locale }: { locale: Locale }): VNode {
  return (
    <section class="card">
      <style dangerouslySetInnerHTML={{ __html: SHOP_STYLES }} />
      <div class="result danger">
        <ResultIcon tone="danger" />
      </div>
      <h1>{SHOP_TEXTS[locale].revokedTitle}</h1>
      <p class="secondary">{SHOP_TEXTS[locale].revokedBody}</p>
    </section>
  );
}
