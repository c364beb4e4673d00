import { useState } from 'react';

import type { AuctionDetail } from '../../services/generatedApi';
import type { BidMode, BidOffer } from './bidOffer';
import { useBidForm, type BidForm } from './useBidForm';
import {
  useBidSubmission,
  type BidSubmission,
  type BidSubmissionControls,
  type SubmissionResult,
} from './useBidSubmission';

export type BidStep =
  | { name: 'amount' }
  | { name: 'confirm'; offer: BidOffer; isSubmitting: boolean }
  | { name: 'result'; result: SubmissionResult };

export interface BidFlow extends Pick<
  BidSubmissionControls,
  'submitOffer' | 'repeatAttempt'
> {
  step: BidStep;
  form: BidForm;
  /** Opens the confirm step, if the typed amount is valid. */
  reviewOffer: () => void;
  /** Opens the confirm step with an amount that the partner chose on the result step. */
  reviewAmount: (amount: number) => void;
  /** Returns to the amount step, which keeps what was typed. */
  editOffer: (mode?: BidMode) => void;
}

export function useBidFlow(
  auction: AuctionDetail,
  initialMode: BidMode,
): BidFlow {
  const form = useBidForm(auction, initialMode);
  const { submission, submitOffer, repeatAttempt, resetSubmission } =
    useBidSubmission(auction);
  const [reviewedOffer, setReviewedOffer] = useState<BidOffer | null>(null);

  function reviewOffer(): void {
    setReviewedOffer(form.validateOffer());
  }

  function reviewAmount(amount: number): void {
    resetSubmission();
    form.setAmount(amount);
    setReviewedOffer({ mode: form.mode, amount });
  }

  function editOffer(mode = form.mode): void {
    resetSubmission();
    form.setMode(mode);
    setReviewedOffer(null);
  }

  return {
    step: getStep(reviewedOffer, submission),
    form,
    reviewOffer,
    reviewAmount,
    editOffer,
    submitOffer,
    repeatAttempt,
  };
}

function getStep(
  offer: BidOffer | null,
  submission: BidSubmission | null,
): BidStep {
  if (offer === null) {
    return { name: 'amount' };
  }
  if (submission === null || submission.status === 'submitting') {
    return { name: 'confirm', offer, isSubmitting: submission !== null };
  }
  return { name: 'result', result: submission };
}
