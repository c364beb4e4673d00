import { getDocumentFindings } from '../../../src/components/inspection/documentFindings';
import {
  getConditionFindings,
  summarizeFindings,
} from '../../../src/components/inspection/inspectionFindings';
import { VEHICLE_PARTS } from '../../../src/services/vehicleEnums';
import { TEST_TIME } from '../../support/timers';

it('marks every item of an empty inspection as not checked', () => {
  const findings = [
    ...getConditionFindings({}),
    ...getDocumentFindings({}, TEST_TIME),
  ];

  expect(findings.map(({ result }) => result)).toEqual(
    Array(12).fill('Not checked'),
  );
});

it('summarizes the worst findings first', () => {
  const findings = getConditionFindings({
    engineStarts: false,
    parts: [
      { part: 'engine', grade: 'good' },
      { part: 'body', grade: 'good' },
      { part: 'tyres', grade: 'fair' },
    ],
  });

  expect(summarizeFindings(findings).map(({ label }) => label)).toEqual([
    'Engine starts',
    'Tyres',
    'Engine',
  ]);
});

it('omits no problem from the summary', () => {
  const findings = getConditionFindings({
    parts: VEHICLE_PARTS.map(part => ({ part, grade: 'fair' })),
  });

  expect(summarizeFindings(findings)).toHaveLength(VEHICLE_PARTS.length);
});

it.each([
  [{ rcStatus: 'missing' }, 'RC missing', 'poor'],
  [{ loanStatus: 'noc_pending' }, 'NOC pending', 'fair'],
  [{ challanAmount: 0 }, 'No challans', 'good'],
  [{ challanAmount: 1_500 }, 'Challans ₹1,500', 'fair'],
  [{ keyCount: 0 }, 'No keys', 'poor'],
  [{ keyCount: 1 }, '1 key', 'fair'],
  [{ keyCount: 2 }, '2 keys', 'good'],
] as const)('reports %j as "%s", rated %s', (inspection, result, severity) => {
  expect(getDocumentFindings(inspection, TEST_TIME)).toContainEqual(
    expect.objectContaining({ result, severity }),
  );
});

it.each([
  ['2027-01-09T23:59:00+05:30', 'Insured'],
  ['2027-01-10T00:00:00+05:30', 'Insurance expired'],
])('at %s reports insurance that ends on 9 January as "%s"', (now, result) => {
  expect(
    getDocumentFindings({ insuranceExpiresOn: '2027-01-09' }, now),
  ).toContainEqual(expect.objectContaining({ result }));
});
