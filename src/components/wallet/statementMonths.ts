import {
  formatMonth,
  toIndianTime,
  type Timestamp,
} from '../../utils/format/formatDate';

interface StatementMonth {
  /** YYYY-MM, as the API takes it. */
  value: string;
  label: string;
}

/** Lists the months in Indian Standard Time from now back to firstTime. */
export function listStatementMonths(
  firstTime: Timestamp,
  now: Timestamp,
): [StatementMonth, ...StatementMonth[]] {
  const currentMonth = toIndianTime(now).startOf('month');
  const pastMonthCount = currentMonth.diff(
    toIndianTime(firstTime).startOf('month'),
    'months',
  );

  function buildMonth(monthsAgo: number): StatementMonth {
    const month = currentMonth.clone().subtract(monthsAgo, 'months');
    return {
      value: month.format('YYYY-MM'),
      label: formatMonth(month.valueOf()),
    };
  }

  return [
    buildMonth(0),
    ...Array.from({ length: pastMonthCount }, (_, index) =>
      buildMonth(index + 1),
    ),
  ];
}
