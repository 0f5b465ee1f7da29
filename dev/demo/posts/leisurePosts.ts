import { findWeekday, formatDay, getTime, getTimeHoursAgo } from '../calendar';
import type { DemoPost } from './DemoPost';

/** Leisure and events. */
export const leisurePosts: DemoPost[] = [
  {
    category: 'leisure',
    author: 'jonas',
    createdAt: getTimeHoursAgo(20),
    text: 'A few seconds from the Linden Trail. Our walking group meets every Sunday at 09:30 at the chapel: about eight kilometres, at a pace that allows talking. Just turn up.',
    picture: 'hiking',
    heartCount: 10,
    videoSeconds: 6,
  },
  {
    category: 'leisure',
    author: 'david',
    createdAt: getTime(-5, '17:25'),
    text: 'Over-40s football, Mondays at 19:00 on Meadow Lane. No league, no sliding tackles, and nobody remembers the score. We are two players short.',
    picture: 'football',
    heartCount: 6,
  },
  {
    category: 'leisure',
    author: 'ilse',
    createdAt: getTime(-9, '08:35'),
    text: 'The kingfisher is back at Mill Pond! Sit on the bench by the reeds at about eight and keep still. I am there most mornings with spare binoculars.',
    picture: 'lake-bench',
    heartCount: 13,
  },
  {
    category: 'leisure',
    author: 'tom',
    createdAt: getTime(-15, '21:05'),
    text: 'Mountain bike tour on Saturday, 40 km through the woods behind Ashgrove. Paul has the route: he lives in the last house on Forest Lane and is usually out until six.',
    picture: 'hiking',
    heartCount: 1,
    flags: [
      {
        by: 'paul',
        reason: 'personal_data',
        note: 'I would rather not have it public when my house is empty.',
      },
    ],
  },
  {
    category: 'events',
    author: 'rosa',
    createdAt: getTimeHoursAgo(11),
    text: `The choir has a cake stall at the market on ${formatDay(findWeekday('Saturday', 2))}, and every slice goes towards new music books. If you can bake one for us, bring it to the parish hall by 09:30.`,
    picture: 'market',
    heartCount: 8,
  },
  {
    category: 'events',
    author: 'marek',
    createdAt: getTime(-2, '19:00'),
    text: `Home match on ${formatDay(findWeekday('Sunday'))} at 15:00! A win takes us to the top of the table. Entry is free and the grill is on from two.`,
    picture: 'football',
    heartCount: 7,
  },
  {
    category: 'events',
    author: 'paul',
    createdAt: getTime(-7, '12:40'),
    text: `Repair café on ${formatDay(findWeekday('Saturday', 9))}, 14:00 to 17:00 in the parish hall. Bring your toaster, lamp or torn jacket. Last time we saved 19 things out of 24.`,
    picture: 'town-hall',
    heartCount: 9,
  },
  {
    category: 'events',
    author: 'clara',
    createdAt: getTime(-20, '14:20'),
    text: 'Children’s baking morning on the first Saturday of every month: shape your own pretzel and take it home warm. From age five, ten places. Sign up at the counter.',
    picture: 'bakery',
    heartCount: 10,
  },
  {
    category: 'events',
    author: 'resident',
    createdAt: getTime(-26, '17:55'),
    text: 'Street party on Orchard Way! Bring a dish and a chair. To join in, ring our neighbour on her mobile, 0555 0189.',
    picture: 'market',
    heartCount: 0,
    hidingReason: 'The post gives a neighbour’s phone number without her consent.',
  },
];
