import { compact } from 'es-toolkit';
import { formatDateTime } from '../../pages/dates.js';
import { OpenAppButton, type Page } from '../../pages/layout.js';
import type { Locale } from '../../utils/locales.js';
import { findNearestCity } from '../config/cities.rules.js';
import { PIN_PAGE_TEXTS } from './pin-page.texts.js';
import type { Pin } from './pins.schemas.js';

function formatCityTime(time: Date, pin: Pin, locale: Locale): string {
  return formatDateTime(time, locale, findNearestCity(pin).timeZone);
}

/** The one fact that a reader needs first, so that an old link is not mistaken for a current one. */
function formatNotice(pin: Pin, locale: Locale, now: Date): string | undefined {
  const texts = PIN_PAGE_TEXTS[locale];
  if (pin.status === 'expired') return texts.expired;
  if (pin.isProbablyCleared) return texts.probablyCleared;
  if (pin.eventAt && pin.eventAt > now)
    return texts.formatStartsAt(formatCityTime(pin.eventAt, pin, locale));
  return pin.floodDepth ? texts.floodDepths[pin.floodDepth] : undefined;
}

/** The page omits the author: a shared link travels further than the map's audience. */
export function buildPinPage(pin: Pin, locale: Locale, now: Date): Page {
  const texts = PIN_PAGE_TEXTS[locale];
  const category = texts.categories[pin.category];
  const notice = formatNotice(pin, locale, now);
  const postedAt = texts.formatPostedAt(formatCityTime(pin.createdAt, pin, locale));
  const details = compact([
    postedAt,
    pin.confirmCount > 0 && texts.formatConfirmCount(pin.confirmCount),
    pin.status === 'active' && texts.formatExpiresAt(formatCityTime(pin.expiresAt, pin, locale)),
  ]);
  return {
    title: pin.title,
    // Chat apps cache the preview, so it carries the posting time.
    description: compact([category, notice, postedAt, pin.body]).join(' · '),
    imageUrl: pin.photoUrl,
    content: (
      <article class="card">
        <span class="badge">{category}</span>
        <h1>{pin.title}</h1>
        {notice && <p class={pin.status === 'expired' ? 'notice warning' : 'notice'}>{notice}</p>}
        {pin.photoId && <img class="photo" src={`/photos/${pin.photoId}`} alt={pin.title} />}
        {pin.body && <p class="user-text">{pin.body}</p>}
        <p class="caption">{details.join(' · ')}</p>
        <OpenAppButton locale={locale} path={`p/${pin.id}`} />
      </article>
    ),
  };
}
