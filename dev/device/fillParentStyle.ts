import type { CSSProperties } from 'react';

export const FILL_PARENT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
};
