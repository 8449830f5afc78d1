// Every URL in the page is relative, so it also works behind a proxy that adds a path prefix.
import type { Language } from '@courier/domain/users/user';
import { html, type Html } from './html';
import type { Tracking } from './read-tracking';
import { renderSection, renderTrackingSections } from './tracking-sections';
import { TRACKING_STYLE } from './tracking-style';
import { TRACKING_TEXT, type TrackingProblem } from './tracking-text';

export interface PageRequest {
  language: Language;
  /** The number and the key as the visitor sent them, or empty. */
  typedNumber: string;
  key: string;
  /** The relative URL of `/track`. */
  searchUrl: string;
}

export interface PageContent {
  tracking?: Tracking;
  problem?: TrackingProblem;
}

const STYLE_ELEMENT: Html = { markup: `<style>${TRACKING_STYLE}</style>` };

function renderLanguageLink({ language, key }: PageRequest): Html {
  const lang = language === 'id' ? 'en' : 'id';
  const query = new URLSearchParams(key ? { key, lang } : { lang }).toString();
  return html`<a href="?${query}" lang="${lang}">${TRACKING_TEXT[lang].languageName}</a>`;
}

function renderSearchForm(request: PageRequest, problem: TrackingProblem | undefined): Html {
  const text = TRACKING_TEXT[request.language];
  return html`
    ${problem && html`<p class="banner problem" role="alert">${text.problems[problem]}</p>`}
    <form action="${request.searchUrl}">
      <label for="number">${text.numberLabel}</label>
      <input
        id="number"
        name="number"
        value="${problem && request.typedNumber}"
        required
        autocapitalize="characters"
        spellcheck="false"
        enterkeyhint="search"
        aria-describedby="hint"
      />
      <small id="hint">${text.numberHint}</small>
      <input type="hidden" name="lang" value="${request.language}" />
      <button>${text.submit}</button>
    </form>
  `;
}

export function renderTrackingPage(
  request: PageRequest,
  { tracking, problem }: PageContent,
): string {
  const text = TRACKING_TEXT[request.language];
  const searchTitle = tracking ? text.searchAgainTitle : text.searchTitle;
  const page = html`<!doctype html>
    <html lang="${request.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${tracking && `${tracking.number} · `}${text.title}</title>
        <link rel="icon" href="data:," />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <h1>${text.title}</h1>
          ${renderLanguageLink(request)}
        </header>
        <main>
          ${tracking && renderTrackingSections(tracking, request.key, text)}
          ${renderSection(searchTitle, renderSearchForm(request, problem))}
        </main>
      </body>
    </html>`;
  return page.markup;
}
