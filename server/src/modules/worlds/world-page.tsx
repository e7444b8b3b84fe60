import type { VNode } from 'preact';
import { OpenAppButton } from '../../pages/layout.js';
import type { Point } from '../../utils/geo.js';
import type { Locale } from '../../utils/locales.js';
import type { WorldDetail } from './worlds.schemas.js';

const TEXTS = {
  en: {
    by: 'By',
    formerExplorer: 'a former explorer',
    checkpoints: 'checkpoints',
    about: 'About',
    minutes: 'min',
    rewardsLeft: 'Rewards left',
    invitation: 'Walk to each checkpoint, solve its puzzle and unlock the next part of the story.',
  },
  vi: {
    by: 'Tác giả:',
    formerExplorer: 'cựu thành viên',
    checkpoints: 'trạm',
    about: 'Khoảng',
    minutes: 'phút',
    rewardsLeft: 'Quà còn lại',
    invitation: 'Đi bộ tới từng trạm, giải câu đố và mở phần tiếp theo của câu chuyện.',
  },
};

const SKETCH = { width: 320, height: 240, padding: 22, markerRadius: 10 };

/** Fits `points` into the sketch with north up. Over a walk, degrees are close enough to square. */
function projectPoints(points: Point[]): { x: number; y: number }[] {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const scale = Math.min(
    (SKETCH.width - 2 * SKETCH.padding) / (east - west),
    (SKETCH.height - 2 * SKETCH.padding) / (north - south),
  );
  return points.map(({ lat, lng }) => ({
    x: Math.round(SKETCH.width / 2 + (lng - (west + east) / 2) * scale),
    y: Math.round(SKETCH.height / 2 - (lat - (south + north) / 2) * scale),
  }));
}

function RouteSketch({ points }: { points: Point[] }): VNode {
  const positions = projectPoints(points);
  return (
    <svg viewBox={`0 0 ${SKETCH.width} ${SKETCH.height}`} aria-hidden="true">
      <rect width="100%" height="100%" rx="16" fill="var(--accent)" opacity="0.1" />
      <polyline
        points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke="var(--accent)"
        stroke-width="3"
        stroke-linecap="round"
        stroke-dasharray="0 7"
      />
      {positions.map(({ x, y }, index) => (
        <g key={index} transform={`translate(${x} ${y})`}>
          <circle
            r={SKETCH.markerRadius}
            fill="var(--accent)"
            stroke="var(--surface)"
            stroke-width="2"
          />
          <text
            dy="4"
            fill="var(--on-accent)"
            font-size="11"
            font-weight="700"
            text-anchor="middle"
          >
            {index + 1}
          </text>
        </g>
      ))}
    </svg>
  );
}

export function WorldPage({ locale, world }: { locale: Locale; world: WorldDetail }): VNode {
  const texts = TEXTS[locale];
  const creatorName = world.isOfficial
    ? 'Quanh'
    : (world.creator?.displayName ?? texts.formerExplorer);
  const routeLengthKm = (world.routeLengthM / 1000).toLocaleString(locale, {
    maximumFractionDigits: 1,
  });
  return (
    <article class="card">
      {world.coverUrl ? (
        <img class="photo" src={world.coverUrl} alt="" />
      ) : (
        <RouteSketch points={world.checkpoints} />
      )}
      <div>
        <h1 lang={world.locale}>{world.title}</h1>
        <p class="caption">{`${texts.by} ${creatorName}`}</p>
      </div>
      <div style="display: flex; flex-wrap: wrap; gap: 8px">
        <span class="badge">{`${world.checkpointCount} ${texts.checkpoints}`}</span>
        <span class="badge">{`${routeLengthKm} km`}</span>
        <span class="badge">{`${texts.about} ${world.durationMinutes} ${texts.minutes}`}</span>
        {world.rewardsLeft > 0 && (
          <span class="badge success">{`${texts.rewardsLeft}: ${world.rewardsLeft}`}</span>
        )}
      </div>
      <OpenAppButton locale={locale} path={`w/${world.id}`} />
      <p class="user-text" lang={world.locale}>
        {world.description}
      </p>
      <p class="caption">{texts.invitation}</p>
    </article>
  );
}
