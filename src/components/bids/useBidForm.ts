import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionDetail } from '../../services/generatedApi';
import { formatRupees, groupDigits } from '../../utils/format/formatNumber';
import { parseAmount } from '../../utils/input/parseNumber';
import { createAmountSchema } from '../../utils/schemas/amountSchema';
import {
  getInitialAmount,
  getMinimumAmount,
  type BidMode,
  type BidOffer,
} from './bidOffer';

export interface BidForm {
  mode: BidMode;
  amountText: string;
  /** Null while amountText is not a whole number. */
  amount: number | null;
  minimumAmount: number;
  error: string | undefined;
  setMode: (mode: BidMode) => void;
  setAmountText: (text: string) => void;
  setAmount: (amount: number) => void;
  /** Returns null, and shows the error, if the amount is not valid. */
  validateOffer: () => BidOffer | null;
}

/** Only the partner changes the amount; a new price changes only its validation. */
export function useBidForm(
  auction: AuctionDetail,
  initialMode: BidMode,
): BidForm {
  const { t } = useTranslation('bidding');
  const [mode, setMode] = useState(initialMode);
  const [input, setInput] = useState({
    text: groupDigits(getInitialAmount(auction, initialMode)),
    isTyping: false,
  });
  const parsedAmount = parseAmount(input.text);
  const amount = parsedAmount.status === 'valid' ? parsedAmount.value : null;
  const minimumAmount = getMinimumAmount(auction, mode);
  const validation = createAmountSchema({ minimum: 0 })
    .refine(
      value => value >= minimumAmount,
      t('amount.tooLow', { amount: formatRupees(minimumAmount) }),
    )
    .safeParse(input.text);

  function validateOffer(): BidOffer | null {
    setInput({ ...input, isTyping: false });
    return validation.success ? { mode, amount: validation.data } : null;
  }

  return {
    mode,
    amountText: input.text,
    amount,
    minimumAmount,
    error: input.isTyping ? undefined : validation.error?.issues[0]?.message,
    setMode,
    setAmountText: text => setInput({ text, isTyping: true }),
    setAmount: value => setInput({ text: groupDigits(value), isTyping: false }),
    validateOffer,
  };
}
