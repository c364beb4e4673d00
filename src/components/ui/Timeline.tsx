import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from './Column';
import { IconRow, type IconRowProps } from './IconRow';

export type TimelineItem = Pick<
  IconRowProps,
  'icon' | 'title' | 'description' | 'tone'
>;

interface TimelineProps {
  items: readonly TimelineItem[];
}

export function Timeline({ items }: TimelineProps): ReactElement {
  return (
    <Column role="list" gap="lg">
      {items.map(item => (
        <View key={item.title} accessible role="listitem">
          <IconRow iconSize="small" {...item} />
        </View>
      ))}
    </Column>
  );
}
