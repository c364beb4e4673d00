import type { ReactElement } from 'react';

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/ui/Screen';

export function WithdrawScreen(): ReactElement {
  return (
    <Screen>
      <BackHeader />
    </Screen>
  );
}
