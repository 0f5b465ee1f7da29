import { findWeekday, formatDay, formatWeekday, getTime, getTimeHoursAgo } from '../calendar';
import type { DemoNews } from './DemoNews';
import {
  budgetSummary,
  busTimetable,
  councilAgenda,
  diversionNotice,
  marketProgramme,
  sortingGuide,
} from './documents';

const stormDay = 2;
const bridgeOpeningDay = findWeekday('Friday', 2);

/** The news of the last seven days, newest first. */
export const currentNews: DemoNews[] = [
  {
    title: `Storm warning until ${formatWeekday(stormDay)}`,
    paragraphs: [
      'Gusts of up to 100 km/h are expected. Please stay out of the woods and away from the river until the warning ends.',
      '- Bring in bins, garden furniture and trampolines.\n- Do not park under trees.\n- Look in on neighbours who live alone.',
      'In an emergency, call 112. Report fallen branches that endanger nobody to the works yard on 0555 0160.',
    ],
    pictures: ['storm'],
    publishAt: getTimeHoursAgo(1),
    urgentUntil: getTime(stormDay, '20:00'),
  },
  {
    title: 'Mill Bridge closed until Friday',
    paragraphs: [
      'Bus 12 stops at the school instead. The bridge is getting a new surface and new railings.',
      `It reopens on ${formatDay(bridgeOpeningDay)} at 16:00. Until then:`,
      '- Drivers follow the signs via Meadow Lane.\n- Walkers and cyclists can still cross.\n- Bins are emptied as usual.',
      'The building office answers questions on 0555 0130 or at building@ammerbrook.example.org.',
    ],
    pictures: ['roadworks', 'bus'],
    documents: [diversionNotice],
    villageIds: ['ammerbrook', 'millfield'],
    publishAt: getTime(-1, '16:10'),
    pinned: true,
    pinnedUntil: getTime(bridgeOpeningDay, '16:00'),
  },
  {
    title: 'Village market on the church square',
    paragraphs: [
      `Forty stalls from all four villages open on ${formatDay(findWeekday('Saturday', 2))} at 10:00. The brass band plays at noon, and the school runs a café in the parish hall.`,
      'Free buses leave every half hour. To book a stall, call 0555 0142.',
      'The list of stallholders is at https://ammerbrook.example.org/market.',
    ],
    pictures: ['market', 'bakery', 'garden'],
    documents: [marketProgramme],
    publishAt: getTime(-1, '14:30'),
  },
  {
    title: 'New playground opens in Ashgrove',
    paragraphs: [
      'The children chose the slide and the swings. Twenty-three of them voted on three designs, and the yellow slide won by a distance.',
      'Parents gave more than 200 hours of work, which saved enough money for a picnic table and a step-free path from Ash Road. Thank you to everyone who held a shovel.',
    ],
    pictures: ['playground'],
    villageIds: ['ashgrove'],
    publishAt: getTime(-2, '11:05'),
  },
  {
    title: 'Council meets on Thursday',
    paragraphs: [
      `The budget is on the agenda. The public meeting begins on ${formatDay(findWeekday('Thursday', 2))} at 19:00 in the town hall.`,
      '1. Questions from residents\n2. Second reading of the budget\n3. Solar panels for the sports hall\n4. A limit of 30 km/h on School Lane',
      'The chamber has a lift and a hearing loop. If you cannot come, send your question to council@ammerbrook.example.org by noon that day.',
    ],
    pictures: ['town-hall'],
    documents: [councilAgenda, budgetSummary],
    publishAt: getTime(-3, '09:40'),
  },
  {
    title: 'Water off for one morning in Upper Linden',
    paragraphs: [
      `A valve on Linden Street will be replaced on ${formatDay(findWeekday('Tuesday'))}. There will be no water from 08:00 until about 12:00.`,
      'Please fill a few jugs the evening before. Afterwards the water may look cloudy; let the tap run until it is clear.',
      'If you depend on water for medical reasons, call 0555 0161 and we will bring you a canister.',
    ],
    villageIds: ['upper-linden'],
    publishAt: getTime(-4, '15:15'),
  },
  {
    title: 'Two more evening buses on line 12',
    paragraphs: [
      'You can now get home from the station at 19:10 and 21:10, Monday to Saturday. Both buses wait up to ten minutes for a late train.',
      'The district is paying for a trial of one year. If eight people ride on an average evening, the buses stay.',
    ],
    pictures: ['bus'],
    documents: [busTimetable],
    publishAt: getTime(-5, '10:20'),
  },
  {
    title: 'No plastic bags in the brown bin, please',
    paragraphs: [
      'One load in five from our villages was turned away by the composting plant last month. Even bags sold as compostable rot too slowly.',
      'Wrap kitchen waste in newspaper, or collect free paper bags from the town hall. The attached guide fits on a fridge door.',
    ],
    pictures: ['waste-bins'],
    documents: [sortingGuide],
    publishAt: getTime(-6, '08:45'),
  },
];
