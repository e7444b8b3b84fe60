import type { VNode } from 'preact';
import type { Locale } from '../../utils/locales.js';
import { CITIES } from '../config/cities.rules.js';
import { countIssuedRewards, getRewardStatus } from '../rewards/rewards.rules.js';
import { SHOP_TEXTS } from './shop-page.texts.js';
import type { CodeCheck, ShopReward } from './shops.service.js';

interface ShopPageProps {
  locale: Locale;
  reward: ShopReward;
  check: CodeCheck | undefined;
  typedCode: string | undefined;
  now: Date;
}

const DATE_LOCALES = { en: 'en-GB', vi: 'vi-VN' };

function formatDay(day: string, locale: Locale): string {
  return new Date(day).toLocaleDateString(DATE_LOCALES[locale], {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}

/** Every city shares one time zone. */
function formatTime(time: Date, locale: Locale): string {
  return time.toLocaleString(DATE_LOCALES[locale], {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: CITIES[0].timeZone,
  });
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
          name="code"
          value={typedCode}
          required
          autocomplete="off"
          autocapitalize="characters"
          spellcheck={false}
          aria-invalid={error !== undefined}
          aria-describedby="code-help"
          style="font-size: 1.5rem; font-weight: 700; letter-spacing: 0.12em; text-transform: uppercase"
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
      <h2 class={`notice ${tone}`}>{texts.results[result]}</h2>
      <p class="code">{item.code?.replace(/^.{4}/, '$& ')}</p>
      <strong>{item.offer}</strong>
      {item.redeemedAt ? (
        <p class="secondary">{`${texts.redeemedAt} ${formatTime(item.redeemedAt, locale)}`}</p>
      ) : (
        item.validUntil && (
          <p class="secondary">{`${texts.validUntil}: ${formatDay(item.validUntil, locale)}`}</p>
        )
      )}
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
    <div style="flex: 1; text-align: center">
      <dt class="caption">{label}</dt>
      <dd style="font-size: 1.75rem; font-weight: 700">{count}</dd>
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
      <div>
        <h1>{reward.shopName}</h1>
        <p>{reward.offer}</p>
        <p class="caption">
          {texts.describeOffer(reward.creator?.displayName, formatDay(reward.validUntil, locale))}
        </p>
      </div>
      {check && 'item' in check ? (
        <CodeResult locale={locale} check={check} />
      ) : (
        <CodeForm
          locale={locale}
          error={check && texts.results[check.result]}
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
      <h1>{SHOP_TEXTS[locale].revokedTitle}</h1>
      <p class="secondary">{SHOP_TEXTS[locale].revokedBody}</p>
    </section>
  );
}
