import { readFileSync } from "node:fs";
import { html, raw } from "hono/html";
import { listDiaryEntries } from "#api/export/diaryEntries";
import { getDisplayName } from "#utils/members";

const STYLESHEET = readFileSync(new URL("diary.css", import.meta.url), "utf8");

const dayFormat = new Intl.DateTimeFormat("en-GB", {
  weekday: "long",
  day: "numeric",
  month: "long",
  timeZone: "UTC",
});
const periodFormat = new Intl.DateTimeFormat("en-GB", {
  month: "long",
  year: "numeric",
  timeZone: "UTC",
});

/** Returns `[key, entries]` pairs, in order of first appearance. */
function groupEntries(entries, getKey) {
  const groups = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(entry);
  }
  return [...groups];
}

function renderDate([date, entries]) {
  return html`<section class="day">
    <h3>${dayFormat.format(new Date(date))}</h3>
    ${entries.map((entry) => entry.markup)}
  </section>`;
}

function renderYear([year, entries]) {
  return html`<section class="year" id="year-${year}">
    <h2>${year}</h2>
    ${groupEntries(entries, (entry) => entry.date).map(renderDate)}
  </section>`;
}

function formatPeriod(entries) {
  if (entries.length === 0) return "Nothing written yet";
  return periodFormat.formatRange(
    new Date(entries[0].date),
    new Date(entries.at(-1).date),
  );
}

/** One page with no script and no remote resource, which links to the archive's media files. */
export function renderDiary(records) {
  const { profile, couple } = records;
  const names = {
    own: getDisplayName(profile.name),
    partner: getDisplayName(couple?.partner.name),
  };
  const title = couple ? `${names.own} & ${names.partner}` : names.own;
  const entries = listDiaryEntries(records, names);
  const years = groupEntries(entries, (entry) => entry.date.slice(0, 4));
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${raw(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        <header>
          <p>A Twomorrow diary</p>
          <h1>${title}</h1>
          <p>${formatPeriod(entries)}</p>
          <nav>
            ${years.map(([year]) => html`<a href="#year-${year}">${year}</a>`)}
          </nav>
        </header>
        <main>${years.map(renderYear)}</main>
      </body>
    </html>`;
  return page.toString();
}
