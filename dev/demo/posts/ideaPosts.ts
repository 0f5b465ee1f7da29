import { getTime } from '../calendar';
import type { DemoPost } from './DemoPost';

/** Ideas in every status. */
export const ideaPosts: DemoPost[] = [
  {
    category: 'idea',
    author: 'greta',
    createdAt: getTime(-1, '16:40'),
    text: 'A shelter at the High Street bus stop, please. Twenty children wait there every morning, and when it rains they arrive at school soaked.',
    picture: 'bus',
    heartCount: 12,
    location: { lat: 49.62, lng: 10.4206 },
  },
  {
    category: 'idea',
    author: 'leyla',
    createdAt: getTime(-10, '13:15'),
    text: 'Could the playground on Orchard Way get a roof or a sail over the sandpit? It would keep off both sun and drizzle.',
    picture: 'playground',
    heartCount: 9,
    location: { lat: 49.6173, lng: 10.4181 },
    statusChanges: [
      {
        status: 'in_progress',
        at: getTime(-7, '10:05'),
        officialReply:
          'A good idea. We have asked two firms for a price and will bring it to the council.',
      },
    ],
  },
  {
    category: 'idea',
    author: 'hannes',
    createdAt: getTime(-14, '18:30'),
    text: 'How about a small farmers’ market on Friday afternoons, taking turns between the four villages? Three farms would join straight away.',
    picture: 'market',
    heartCount: 6,
  },
  {
    category: 'idea',
    author: 'paul',
    createdAt: getTime(-28, '09:45'),
    text: 'A barbecue area on the north bank of Mill Pond would be lovely for families.',
    picture: 'lake-bench',
    heartCount: 4,
    location: { lat: 49.6153, lng: 10.4302 },
    statusChanges: [
      {
        status: 'rejected',
        at: getTime(-24, '14:30'),
        officialReply:
          'The north bank is a protected resting area for birds, so we cannot allow fires there. The barbecue hut at the sports ground can be booked free of charge on 0555 0100.',
      },
    ],
  },
  {
    category: 'idea',
    author: 'ilse',
    createdAt: getTime(-47, '10:50'),
    text: 'A bench halfway up to the lookout would let us older ones enjoy the view again. The climb is just too long in one go.',
    picture: 'lake-bench',
    heartCount: 14,
    location: { lat: 49.6299, lng: 10.4305 },
    statusChanges: [
      {
        status: 'in_progress',
        at: getTime(-43, '08:55'),
        officialReply: 'The forester is giving us an oak trunk, and the works yard will build it.',
      },
      {
        status: 'done',
        at: getTime(-21, '15:10'),
        officialReply: 'The bench is in place, with armrests. Enjoy the view!',
      },
    ],
  },
];
