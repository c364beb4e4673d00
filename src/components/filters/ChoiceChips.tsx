import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { omitValue } from './activeFilters';

const COLLAPSED_OPTION_COUNT = 6;

interface ChoiceChipsProps<Option, Value> {
  title: string;
  options: Option[];
  getLabel?: (option: Option) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SingleChoiceChips<Option>({
  title,
  options,
  getLabel = String,
  value,
  onChange,
}: ChoiceChipsProps<Option, Option>): ReactElement {
  return (
    <TitledChipGroup title={title}>
      {options.map(option => (
        <Chip
          key={String(option)}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </TitledChipGroup>
  );
}

/** Collapses a long list. A selected value stays visible even if options lacks it. */
export function MultipleChoiceChips<Option extends string>({
  title,
  options,
  getLabel = String,
  value: selection,
  onChange,
}: ChoiceChipsProps<Option, Option[]>): ReactElement | null {
  const { t } = useTranslation('auctions');
  const [isExpanded, setIsExpanded] = useState(false);
  const allOptions = [...new Set([...options, ...selection])];
  const visibleOptions = allOptions.filter(
    (option, index) =>
      isExpanded ||
      index < COLLAPSED_OPTION_COUNT ||
      selection.includes(option),
  );
  const hiddenCount = allOptions.length - visibleOptions.length;

  function toggleOption(option: Option): void {
    onChange(
      selection.includes(option)
        ? omitValue(selection, option)
        : [...selection, option],
    );
  }

  if (allOptions.length === 0) {
    return null;
  }
  return (
    <TitledChipGroup title={title}>
      {visibleOptions.map(option => (
        <Chip
          key={option}
          label={getLabel(option)}
          selectionRole="checkbox"
          isSelected={selection.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={t('filters.showMore', { count: hiddenCount })}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </TitledChipGroup>
  );
}

function TitledChipGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="label">{title}</Text>
      <ChipGroup label={title}>{children}</ChipGroup>
    </Column>
  );
}
