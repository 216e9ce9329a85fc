import { findMood } from '@/features/checkIn/moods';
import type { MediaReference } from '@/features/media/attachments';
import { getParentId, type RecordData } from '@/features/sync/records';
import { getOverflowTranscript, type TranscribedText } from '@/features/voice/transcripts';
import {
  formatDate,
  formatTime,
  type LocalDate,
  sortOldestFirst,
  toLocalDate,
} from '@/utils/dates';
import { capitalizeText, formatCount } from '@/utils/text';

import { type ExportData, getArchivePath } from './exportData';
import { type Html, html, type HtmlContent } from './html';
import { JOURNAL_STYLES } from './journalStyles';

const DATE_PATTERN = 'EEEE, d MMMM yyyy';

function formatTimestamp(timestamp: string, localDate?: LocalDate): string {
  const date = localDate ?? toLocalDate(new Date(timestamp));
  return `${formatDate(date, DATE_PATTERN)}, ${formatTime(timestamp)}`;
}

function renderText(text: string | null | undefined): HtmlContent {
  return text && html`<p dir="auto">${text}</p>`;
}

function renderLabels(labels: string[]): HtmlContent {
  return labels.length > 0 && html`<small>${labels.map(capitalizeText).join(' · ')}</small>`;
}

function renderCard(title: string, content: HtmlContent): Html {
  return html`<article>
    <h3>${title}</h3>
    ${content}
  </article>`;
}

function renderSection(title: string, cards: HtmlContent[]): HtmlContent {
  return (
    cards.some(Boolean) &&
    html`<section aria-label="${title}">
      <h2>${title}</h2>
      ${cards}
    </section>`
  );
}

function renderWriting(writing: TranscribedText & { tags: string[] }): HtmlContent {
  return [
    renderText(writing.text),
    renderText(getOverflowTranscript(writing)),
    renderLabels(writing.tags),
  ];
}

function renderMood(moodValue: number): HtmlContent {
  const mood = findMood(moodValue);
  return mood && renderLabels([`Mood: ${mood.label}`]);
}

function renderMedia(media: MediaReference, { missingMediaIds }: ExportData): HtmlContent {
  const isPhoto = media.kind === 'photo';
  if (missingMediaIds.includes(media.id)) {
    return renderLabels([`A ${isPhoto ? 'photo' : 'voice note'} is missing from this copy.`]);
  }
  const path = getArchivePath(media);
  return isPhoto
    ? html`<img src="${path}" alt="Your photo" loading="lazy" />`
    : html`<audio src="${path}" controls preload="none"></audio>`;
}

function renderReflection({ summary, quotes, nextStep }: RecordData<'reflection'>): Html {
  const findings = quotes.map(({ label, text }) => renderLabels([`${label}: “${text}”`]));
  return html`<aside>
    <h4>AI reflection</h4>
    ${[renderText(summary), findings, renderText(nextStep)]}
  </aside>`;
}

/** The media and the reflection of each entry or buried item, by its id. */
function renderChildren(data: ExportData): Map<string | null, HtmlContent> {
  const children = new Map<string | null, HtmlContent>();
  for (const media of sortOldestFirst(data.records.media, ({ createdAt }) => createdAt)) {
    const parentId = getParentId({ type: 'media', data: media });
    children.set(parentId, [children.get(parentId), renderMedia(media, data)]);
  }
  for (const reflection of data.records.reflection) {
    const { entryId } = reflection;
    children.set(entryId, [children.get(entryId), renderReflection(reflection)]);
  }
  return children;
}

function renderPlan({ reasons, startDate, longestStreakDays }: RecordData<'noContactPlan'>): Html {
  return renderCard('Your reasons', [
    reasons.map(renderText),
    startDate && renderLabels([`No contact since ${formatDate(startDate, DATE_PATTERN)}`]),
    longestStreakDays > 0 && renderLabels([`Longest: ${formatCount(longestStreakDays, 'day')}`]),
  ]);
}

function renderSections(data: ExportData): HtmlContent {
  const { records, unsentMessage } = data;
  const children = renderChildren(data);
  const entries = sortOldestFirst(records.entry, ({ createdAt }) => createdAt).map((entry) =>
    renderCard(formatTimestamp(entry.createdAt, entry.localDate), [
      renderWriting(entry),
      children.get(entry.id),
    ]),
  );
  const checkIns = sortOldestFirst(records.checkIn, ({ createdAt }) => createdAt).map((checkIn) =>
    renderCard(formatTimestamp(checkIn.createdAt, checkIn.localDate), [
      renderMood(checkIn.mood),
      renderText(checkIn.note),
      renderLabels(checkIn.tags),
    ]),
  );
  const buriedItems = sortOldestFirst(records.buriedItem, ({ buriedAt }) => buriedAt).map(
    ({ id, label, buriedAt, localDate }) =>
      renderCard(formatTimestamp(buriedAt, localDate), [renderText(label), children.get(id)]),
  );
  const stories = (data.stories ?? [])
    .filter((story) => story.deletedAt === null)
    .map(({ title, body, createdAt }) =>
      renderCard(title, [renderText(body), renderLabels([formatTimestamp(createdAt)])]),
    );
  const drafts = data.drafts.map((draft) =>
    renderCard(formatTimestamp(draft.updatedAt), [
      renderWriting(draft),
      draft.addedMedia?.map((media) => renderMedia(media, data)),
    ]),
  );
  const storyDrafts = data.storyDrafts.map(({ title, body }) =>
    renderCard('A story you haven’t shared', [renderText(title), renderText(body)]),
  );

  return [
    renderSection('Journal', entries),
    renderSection('Check-ins', checkIns),
    renderSection('Buried at the stone', buriedItems),
    renderSection('Before you text', [
      ...records.noContactPlan.map(renderPlan),
      unsentMessage && renderCard('Unsent message', renderText(unsentMessage)),
    ]),
    renderSection('Stories you shared', stories),
    renderSection('Drafts', [...drafts, ...storyDrafts]),
  ];
}

/** The content of `journal.html`: a page without scripts that loads only the archive's files. */
export function renderJournal(data: ExportData): string {
  const { exportedAt, omissions } = data;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Your Mossrose journal</title>
        ${JOURNAL_STYLES}
      </head>
      <body>
        <h1>Your Mossrose journal</h1>
        ${renderLabels([`Exported on ${formatTimestamp(exportedAt)}`])}
        ${omissions.length > 0 && renderCard('Missing from this copy', omissions.map(renderText))}
        ${renderSections(data)}
      </body>
    </html>`.markup;
}
