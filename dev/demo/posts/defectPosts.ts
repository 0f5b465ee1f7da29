import { getTime, getTimeHoursAgo } from '../calendar';
import type { DemoPost } from './DemoPost';

/** Defects in every status. */
export const defectPosts: DemoPost[] = [
  {
    category: 'defect',
    author: 'david',
    createdAt: getTimeHoursAgo(4),
    text: 'The street lamp at the corner of Ash Road has been dark for three nights, and its glass is cracked. The number on the pole is 114.',
    picture: 'street-lamp',
    heartCount: 3,
    location: { lat: 49.6157, lng: 10.4036 },
  },
  {
    category: 'defect',
    author: 'resident',
    createdAt: getTime(-3, '08:10'),
    text: 'Deep pothole on School Lane, right where the children cycle to school. After rain you cannot see how deep it is.',
    picture: 'pothole',
    heartCount: 13,
    location: { lat: 49.6184, lng: 10.4172 },
    statusChanges: [
      {
        status: 'in_progress',
        at: getTime(-2, '09:30'),
        officialReply:
          'Thank you. We have marked it with a cone, and the works yard will fill it as soon as the asphalt arrives.',
      },
    ],
  },
  {
    category: 'defect',
    author: 'rosa',
    createdAt: getTime(-5, '11:55'),
    text: 'The bins at the Millfield car park have been overflowing since the weekend, and the wind is carrying paper into the pond.',
    picture: 'waste-bins',
    heartCount: 2,
    location: { lat: 49.6134, lng: 10.4356 },
  },
  {
    category: 'defect',
    author: 'marek',
    createdAt: getTime(-12, '07:35'),
    text: 'The drain outside the chapel is blocked. In heavy rain the water runs across Linden Street and into the garages opposite.',
    picture: 'storm',
    heartCount: 5,
    location: { lat: 49.6294, lng: 10.4276 },
    statusChanges: [
      { status: 'in_progress', at: getTime(-11, '13:00') },
      {
        status: 'in_progress',
        at: getTime(-6, '10:45'),
        officialReply:
          'A camera inspection found roots in the pipe. A firm has been hired to cut them out.',
      },
    ],
  },
  {
    category: 'defect',
    author: 'leyla',
    createdAt: getTime(-18, '15:45'),
    text: 'One chain of the left swing is almost worn through at the top. I have tied the seat up so that nobody uses it.',
    picture: 'playground',
    heartCount: 8,
    location: { lat: 49.6173, lng: 10.4183 },
    statusChanges: [
      {
        status: 'in_progress',
        at: getTime(-18, '16:20'),
        officialReply: 'Thank you for making it safe. The swing is closed until the parts arrive.',
      },
      { status: 'done', at: getTime(-15, '11:00'), officialReply: 'Both swings have new chains.' },
    ],
  },
  {
    category: 'defect',
    author: 'hannes',
    createdAt: getTime(-25, '17:20'),
    text: 'The track at the end of Forest Lane is full of ruts and hardly passable by car.',
    picture: 'pothole',
    heartCount: 1,
    location: { lat: 49.6168, lng: 10.4026 },
    statusChanges: [
      {
        status: 'rejected',
        at: getTime(-22, '09:15'),
        officialReply:
          'This track belongs to the state forest, so we may not repair it. We have passed your report to the forestry office, 0555 0190.',
      },
    ],
  },
  {
    category: 'defect',
    author: 'clara',
    createdAt: getTime(-36, '05:30'),
    text: 'Two lamps on Church Road flicker all night. It is very dark there on my way to the bakery.',
    picture: 'street-lamp',
    heartCount: 4,
    location: { lat: 49.6216, lng: 10.4206 },
    statusChanges: [
      { status: 'in_progress', at: getTime(-35, '08:20') },
      {
        status: 'done',
        at: getTime(-32, '14:40'),
        officialReply: 'A damp cable joint was the cause. It has been replaced.',
      },
    ],
  },
];
