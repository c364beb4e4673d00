import { getAuctionPhase } from '../../src/services/auctionPhase';

const startAt = '2027-01-09T10:00:00Z';
const endAt = '2027-01-09T11:00:00Z';

it.each([
  ['scheduled', '09:59:59', 'upcoming'],
  ['scheduled', '10:00:00', 'opening'],
  ['live', '10:57:59', 'live'],
  ['live', '10:58:00', 'closing'],
  ['live', '10:59:59', 'closing'],
  ['live', '11:00:00', 'confirming'],
  ['closed', '11:00:01', 'closed'],
  ['cancelled', '10:30:00', 'cancelled'],
] as const)(
  'gives a %s auction at %s the phase %s',
  (status, time, expected) => {
    const nowMs = Date.parse(`2027-01-09T${time}Z`);

    expect(getAuctionPhase({ status, startAt, endAt }, nowMs)).toBe(expected);
  },
);
