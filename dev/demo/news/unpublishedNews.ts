import { findWeekday, formatDay, getTime } from '../calendar';
import type { DemoNews } from './DemoNews';

export const unpublishedNews: DemoNews[] = [
  {
    title: 'Mill Bridge is open again',
    paragraphs: [
      'The work was finished on time, and bus 12 is back at its stop in High Street. Thank you for your patience.',
    ],
    pictures: ['bus'],
    villageIds: ['ammerbrook', 'millfield'],
    status: 'scheduled',
    publishAt: getTime(findWeekday('Friday', 2), '16:00'),
    sendPush: true,
  },
  {
    title: 'Give blood in the parish hall',
    paragraphs: [
      `The blood service visits on ${formatDay(findWeekday('Wednesday', 10))} from 16:00 to 20:00. Bring your identity card, and drink plenty beforehand.`,
    ],
    status: 'scheduled',
    publishAt: getTime(findWeekday('Monday', 3), '08:00'),
  },
  {
    title: 'Who deserves the volunteer award?',
    paragraphs: [
      'Do you know someone who quietly keeps a club, a street or a neighbour going? Tell us in a few lines who it is, and why.',
    ],
    pictures: ['groceries'],
    status: 'draft',
  },
];
