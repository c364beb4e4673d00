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

const amountSchema = createAmountSchema();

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
  const error = findAmountError();

  function findAmountError(): string | undefined {
    return amount !== null && amount < minimumAmount
      ? t('amount.tooLow', { amount: formatRupees(minimumAmount) })
      : amountSchema.safeParse(input.text).error?.issues[0]?.message;
  }

  function validateOffer(): BidOffer | null {
    setInput({ ...input, isTyping: false });
    return amount !== null && error === undefined ? { mode, amount } : null;
  }

  return {
    mode,
    amountText: input.text,
    amount,
    minimumAmount,
    error: input.isTyping ? undefined : error,
    setMode,
    setAmountText: text => setInput({ text, isTyping: true }),
    setAmount: value => setInput({ text: groupDigits(value), isTyping: false }),
    validateOffer,
  };
}
