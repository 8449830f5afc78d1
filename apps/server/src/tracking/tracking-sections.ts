import {
  mdiAccountArrowLeftOutline,
  mdiAlertCircleOutline,
  mdiCancel,
  mdiCheckCircle,
  mdiClipboardListOutline,
  mdiFileOutline,
  mdiHelpCircleOutline,
  mdiKeyboardReturn,
  mdiMoped,
  mdiPackageUp,
  mdiStore,
  mdiStoreMarker,
  mdiTruck,
} from '@mdi/js';
import { html, type Html } from './html';
import type { Tracking, TrackingEvent, TrackingStatus } from './read-tracking';
import type { TrackingText } from './tracking-text';

const STATUS_APPEARANCES: Record<TrackingStatus, { iconPath: string; tone: string }> = {
  created: { iconPath: mdiFileOutline, tone: 'neutral' },
  picked_up: { iconPath: mdiPackageUp, tone: 'brand' },
  at_origin: { iconPath: mdiStore, tone: 'brand' },
  in_manifest: { iconPath: mdiClipboardListOutline, tone: 'brand' },
  in_transit: { iconPath: mdiTruck, tone: 'brand' },
  at_destination: { iconPath: mdiStoreMarker, tone: 'brand' },
  out_for_delivery: { iconPath: mdiMoped, tone: 'waiting' },
  delivered: { iconPath: mdiCheckCircle, tone: 'success' },
  failed_attempt: { iconPath: mdiAlertCircleOutline, tone: 'problem' },
  returned: { iconPath: mdiKeyboardReturn, tone: 'problem' },
  cancelled: { iconPath: mdiCancel, tone: 'neutral' },
  lost: { iconPath: mdiHelpCircleOutline, tone: 'problem' },
  handed_back: { iconPath: mdiAccountArrowLeftOutline, tone: 'neutral' },
};

function formatCity(city: string): string {
  return city.replace('Kota Administrasi ', '');
}

function formatDate(date: string, { formats }: TrackingText): string {
  return formats.date.format(Date.parse(date));
}

function formatEventTime({ at, timeZone }: TrackingEvent, { formats }: TrackingText): string {
  return `${formats.timesByZone[timeZone].format(Date.parse(at))} ${timeZone}`;
}

function renderStatusIcon(status: TrackingStatus): Html {
  const { iconPath, tone } = STATUS_APPEARANCES[status];
  return html`<svg class="${tone}" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${iconPath}" />
  </svg>`;
}

function renderSummary(tracking: Tracking, text: TrackingText): Html {
  const { currentEvent, expectedDate } = tracking;
  return html`<section class="summary">
    <div class="status">
      ${renderStatusIcon(currentEvent.status)}
      <div>
        <h2>${text.statuses[currentEvent.status]}</h2>
        <small>${formatEventTime(currentEvent, text)}</small>
      </div>
    </div>
    ${expectedDate && html`<p class="banner brand">${text.expectedDate} <b>${formatDate(expectedDate, text)}</b></p>`}
    <dl>
      <div class="wide">
        <dt>${text.numberLabel}</dt>
        <dd>${tracking.number}</dd>
      </div>
      <div>
        <dt>${text.origin}</dt>
        <dd>${formatCity(tracking.originCity)}</dd>
      </div>
      <div>
        <dt>${text.destination}</dt>
        <dd>${formatCity(tracking.destinationCity)}</dd>
      </div>
    </dl>
  </section>`;
}

function renderProof({ number, proof }: Tracking, key: string, text: TrackingText): Html {
  if (!proof) return html`<small>${text.proofHint}</small>`;
  const images = proof.photos.map(
    ({ id }) => html`<img src="${number}/photos/${id}?key=${key}" alt="${text.proofPhoto}" />`,
  );
  return html`
    <dl>
      <div class="wide">
        <dt>${text.receivedBy}</dt>
        <dd>${proof.receiverName}</dd>
      </div>
    </dl>
    ${images}
  `;
}

function renderEvent(event: TrackingEvent, text: TrackingText): Html {
  return html`<li>
    ${renderStatusIcon(event.status)}
    <div>
      <b>${text.statuses[event.status]}</b>
      <small>${formatCity(event.city)}</small>
      <small>${formatEventTime(event, text)}</small>
    </div>
  </li>`;
}

export function renderSection(title: string, content: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderTrackingSections(
  tracking: Tracking,
  key: string,
  text: TrackingText,
): Html[] {
  const sections = [renderSummary(tracking, text)];
  if (tracking.currentEvent.status === 'delivered') {
    sections.push(renderSection(text.proofTitle, renderProof(tracking, key, text)));
  }
  const events = tracking.events.map((event) => renderEvent(event, text));
  sections.push(
    renderSection(
      text.timelineTitle,
      html`<ol>
        ${events}
      </ol>`,
    ),
  );
  return sections;
}
