import { fillTemplate, formatLinkValues } from './format.js';
import { buildMapsUrl, parseLink } from './link.js';
import { translations } from './translations.js';

const POOR_ACCURACY_M = 100;
const STALE_AGE_MS = 30 * 60 * 1000;
const REFRESH_INTERVAL_MS = 15 * 1000;

const getElement = (id) => document.getElementById(id);
const getLanguage = (languageTag) => languageTag.split('-')[0];
const getOtherLanguage = () => (getLanguage(locale) === 'en' ? 'es' : 'en');

let locale = navigator.languages.find((tag) => getLanguage(tag) in translations) ?? 'en';
let copyStatusKey = null;

function setText(element, text) {
  // Rewriting unchanged text would clear the reader's selection.
  if (element.textContent !== text) element.textContent = text;
}

function renderText(link) {
  const strings = translations[getLanguage(locale)];
  const values = link ? formatLinkValues(link, locale, strings) : {};
  document.documentElement.lang = getLanguage(locale);
  document.title = `${strings.locationHeading} · Mileflare`;
  for (const element of document.querySelectorAll('[data-text]')) {
    setText(element, fillTemplate(strings[element.dataset.text], values));
  }
  for (const element of document.querySelectorAll('[data-value]')) {
    setText(element, values[element.dataset.value] ?? '');
  }
  setText(getElement('copy-status'), fillTemplate(strings[copyStatusKey] ?? '', values));
  setText(getElement('language-switch'), translations[getOtherLanguage()].languageName);
  getElement('language-switch').lang = getOtherLanguage();
}

function renderPage() {
  const link = parseLink(location.hash);
  renderText(link);
  getElement('location-view').hidden = link === null;
  getElement('damaged-link-view').hidden = link !== null;
  if (link === null) return;

  getElement('maps-link').href = buildMapsUrl(link, navigator.userAgent);
  getElement('call-link').href = `tel:${link.emergencyNumber}`;
  getElement('accuracy-badge').classList.toggle('warning', link.accuracyM > POOR_ACCURACY_M);
  getElement('time-badge').classList.toggle('warning', Date.now() - link.recordedAt > STALE_AGE_MS);
}

async function copyLocation() {
  try {
    await navigator.clipboard.writeText(parseLink(location.hash).coordinates);
    copyStatusKey = 'copied';
  } catch {
    copyStatusKey = 'copyFailed';
  }
  renderPage();
}

getElement('copy-button').addEventListener('click', copyLocation);
getElement('language-switch').addEventListener('click', () => {
  locale = getOtherLanguage();
  renderPage();
});
// A second link opened in the same tab changes only the fragment, without a reload.
window.addEventListener('hashchange', () => {
  copyStatusKey = null;
  renderPage();
});
setInterval(renderPage, REFRESH_INTERVAL_MS);
renderPage();
