import type { MyBidCounts, MyBidsSection } from '../../services/generatedApi';

export const SECTIONS: MyBidsSection[] = ['leading', 'outbid', 'won', 'lost'];

const SECTIONS_BY_PRIORITY: MyBidsSection[] = [
  'outbid',
  'leading',
  'won',
  'lost',
];

export function hasBids(counts: MyBidCounts): boolean {
  return SECTIONS.some(section => counts[section] > 0);
}

/** Returns the non-empty section that most needs the partner's attention. */
export function getDefaultSection(counts: MyBidCounts): MyBidsSection {
  return SECTIONS_BY_PRIORITY.find(section => counts[section] > 0) ?? 'leading';
}
