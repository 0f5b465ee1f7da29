import { createPhone } from '../../test/createPhone';
import type { Container } from '../container';

// The server cannot restore these values. Never edit a literal: a new format needs a migration.

const USER_ID = '0b5c7c6e-3f0e-4b58-9a53-6d1f4d0c2a11';
const ITEM_ID = '7d9f1c52-8a44-4e0b-b1f7-2c6a5e9d3b20';

interface StoredFormat {
  key: string;
  json: string;
  select: (container: Container) => unknown;
}

const storedFormats: StoredFormat[] = [
  {
    key: 'settings',
    json: '{"language":"de","appearance":"dark","textScale":1.3,"villageId":"millfield"}',
    select: ({ settings }) => settings.getState(),
  },
  {
    key: 'news',
    json: `{"offlineIds":[],"savedIds":["${ITEM_ID}"],"readIds":[],"showsAllVillages":true}`,
    select: ({ news }) => news.store.getState(),
  },
  {
    key: 'hearts',
    json: `{"userId":"${USER_ID}","pending":{"${ITEM_ID}":true}}`,
    select: ({ board }) => board.hearts.getState(),
  },
  {
    key: 'notification-preferences',
    json: '{"topics":["waste","replies"],"reminderTime":"19:30","isOfferDismissed":true}',
    select: ({ notifications }) => notifications.preferences.getState(),
  },
  {
    key: `draft:${USER_ID}`,
    json: `{
      "authorId":"${USER_ID}","idempotencyKey":"key","category":"defect","text":"Pothole",
      "media":{"type":"image","fileName":"drafts/a.jpg","mimeType":"image/jpeg"},
      "pin":{"position":{"lat":48.1,"lng":11.1},"source":"manual"}
    }`,
    select: ({ compose }) => compose.drafts.getState().drafts[USER_ID],
  },
  {
    key: 'newsDrafts',
    json: `{"ownerId":"${USER_ID}","drafts":{"new":{"idempotencyKey":"key","form":{
      "title":"Council meeting","body":"All are welcome.","villageIds":["millfield"],
      "images":[{"id":"a","fileName":"news-drafts/a.jpg","width":4,"height":3,"description":""}],
      "attachments":[{"id":"b","fileName":"news-drafts/b.pdf","name":"Agenda","size":900}],
      "pinned":true,"pinnedUntil":{"date":"","time":"23:59"},
      "isUrgent":false,"urgentUntil":{"date":"","time":""},"sendPush":true,
      "isScheduled":true,"publishAt":{"date":"2027-01-12","time":"07:00"}
    }}}}`,
    select: ({ manage }) => manage.news.drafts.getState(),
  },
];

it.each(storedFormats)('restores version 1 of $key', async ({ key, json, select }) => {
  const { adapters, buildContainer } = createPhone();
  adapters.storage.values.set(key, `{"version":1,"value":${json}}`);
  adapters.files.storedSizes.set('drafts/a.jpg', 1000);
  const container = buildContainer();

  await container.restoreOnce();

  expect(select(container)).toMatchObject(JSON.parse(json) as object);
});
