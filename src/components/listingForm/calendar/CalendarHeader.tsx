import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMonth, toIndianTime } from '../../../utils/format/formatDate';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const BUTTONS = {
  previousYear: { icon: 'chevron-double-left', monthOffset: -12 },
  previousMonth: { icon: 'chevron-left', monthOffset: -1 },
  nextMonth: { icon: 'chevron-right', monthOffset: 1 },
  nextYear: { icon: 'chevron-double-right', monthOffset: 12 },
} as const;

interface CalendarHeaderProps {
  monthMs: number;
  hasYearButtons: boolean;
  onChange: (monthMs: number) => void;
}

export function CalendarHeader({
  monthMs,
  hasYearButtons,
  onChange,
}: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation('listing');

  function renderButton(name: keyof typeof BUTTONS): ReactElement {
    const { icon, monthOffset } = BUTTONS[name];
    return (
      <IconButton
        icon={icon}
        variant="plain"
        label={t(`calendar.${name}`)}
        onPress={() =>
          onChange(toIndianTime(monthMs).add(monthOffset, 'months').valueOf())
        }
      />
    );
  }

  return (
    <Row>
      {hasYearButtons && renderButton('previousYear')}
      {renderButton('previousMonth')}
      <Column flex={1}>
        <Text variant="subheading" align="center" aria-live="polite">
          {formatMonth(monthMs)}
        </Text>
      </Column>
      {renderButton('nextMonth')}
      {hasYearButtons && renderButton('nextYear')}
    </Row>
  );
}
