// The `html` tag escapes every interpolated value, so users' text stays text.
import { formatMoney, measureRoute } from "@twomorrow/rules";
import { html } from "hono/html";

function renderText(text) {
  return text && html`<p class="text">${text}</p>`;
}

function renderMedia(kind, reference, caption) {
  const file = reference?.file;
  if (!file) return null;
  if (kind === "voice") {
    return html`<p class="voice">
      <audio controls preload="none" src="${file}"></audio>
    </p>`;
  }
  if (kind === "video") {
    return html`<figure class="video">
      <video controls preload="none" src="${file}"></video>
    </figure>`;
  }
  return html`<figure>
    <a href="${file}"><img loading="lazy" src="${file}" alt="Photo" /></a>
    ${caption && html`<figcaption>${caption}</figcaption>`}
  </figure>`;
}

function renderEntry(label, title, content) {
  return html`<article>
    <p class="label">${label}</p>
    ${title && html`<h4>${title}</h4>`} ${content}
  </article>`;
}

function renderAnswer(name, answer, reply) {
  if (!answer) return null;
  return html`<blockquote>
    <cite>${name}</cite>
    ${renderText(answer.text)}
    ${reply && html`<p class="detail">Then replied: ${reply}</p>`}
  </blockquote>`;
}

function renderDay(day, names) {
  return renderEntry("The question", day.question.text, [
    renderAnswer(names.own, day.myAnswer, day.myReply),
    renderAnswer(names.partner, day.partnerAnswer, day.partnerReply),
  ]);
}

function renderDailyPhotos({ mine, partner }, names) {
  const photos = [
    renderMedia("photo", mine, names.own),
    renderMedia("photo", partner, names.partner),
  ];
  return renderEntry(
    "Photo of the day",
    null,
    html`<div class="gallery">${photos}</div>`,
  );
}

function renderExpense({ name, amountCents, currency }) {
  return html`<p class="detail">
    ${name} · ${formatMoney(amountCents, currency)}
  </p>`;
}

function renderMemory({ title, place, text, attachments, voice, expenses }) {
  const gallery = attachments.map((item) => renderMedia(item.kind, item));
  return renderEntry("Memory", title, [
    place?.placeName && html`<p class="detail">${place.placeName}</p>`,
    renderText(text),
    gallery.length > 0 && html`<div class="gallery">${gallery}</div>`,
    renderMedia("voice", voice),
    expenses.map(renderExpense),
  ]);
}

function renderCapsule(capsule, authorName) {
  return renderEntry("Time capsule", `From ${authorName}`, [
    renderText(capsule.body),
    renderMedia(capsule.type, capsule),
  ]);
}

function renderTrip(trip) {
  const stops = trip.stops ?? [];
  const { totalKm } = measureRoute(stops);
  return renderEntry("Trip", trip.title, [
    renderText(stops.map((stop) => stop.placeName).join(" → ")),
    totalKm > 0 &&
      html`<p class="detail">${totalKm.toLocaleString("en-GB")} km</p>`,
  ]);
}

/** Returns `{ date, markup }` for each record that belongs in the diary, oldest first. */
export function listDiaryEntries(records, names) {
  const { profile, days, dailyPhotos, memories, capsules, trips } = records;
  const getName = (userId) =>
    userId === profile.id ? names.own : names.partner;
  return [
    ...trips
      .filter((trip) => trip.start)
      .map((trip) => ({ date: trip.start, markup: renderTrip(trip) })),
    ...days
      .filter((day) => day.myAnswer)
      .map((day) => ({ date: day.date, markup: renderDay(day, names) })),
    ...dailyPhotos.map((day) => ({
      date: day.date,
      markup: renderDailyPhotos(day, names),
    })),
    ...memories
      .filter((memory) => !memory.deletedAt)
      .map((memory) => ({ date: memory.date, markup: renderMemory(memory) })),
    ...capsules
      .filter((capsule) => capsule.opened)
      .map((capsule) => ({
        date: capsule.openOn,
        markup: renderCapsule(capsule, getName(capsule.authorId)),
      })),
  ].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
