import type { ReactElement } from 'react';

import { Column } from './Column';
import { Row } from './Row';

interface FieldPairProps {
  children: [ReactElement, ReactElement];
}

export function FieldPair({
  children: [left, right],
}: FieldPairProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Column flex={1}>{left}</Column>
      <Column flex={1}>{right}</Column>
    </Row>
  );
}
