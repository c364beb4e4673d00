import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

import { api } from '../../services/api';
import {
  getResponseError,
  isOutcomeUnknown,
  type ResponseError,
} from '../../services/apiError';
import type { AuctionDetail } from '../../services/generatedApi';
import { isOfferRecorded, type BidOffer } from './bidOffer';

interface BidAttempt {
  offer: BidOffer;
  idempotencyKey: string;
  /** The auction as it was when the partner confirmed. */
  previousAuction: AuctionDetail;
}

export interface AcceptedSubmission extends BidAttempt {
  status: 'accepted';
  /** The auction directly after the bid. Unknown when the first response was lost. */
  responseAuction?: AuctionDetail;
}

interface RejectedSubmission extends BidAttempt {
  status: 'rejected';
  error: ResponseError;
}

/** `checking` repeats a request that had no answer; `unknown` follows if that fails too. */
interface UnsettledSubmission extends BidAttempt {
  status: 'checking' | 'unknown';
}

export type SubmissionResult =
  AcceptedSubmission | RejectedSubmission | UnsettledSubmission;

export type BidSubmission = { status: 'submitting' } | SubmissionResult;

export interface BidSubmissionControls {
  submission: BidSubmission | null;
  submitOffer: (offer: BidOffer) => Promise<void>;
  repeatAttempt: (attempt: BidAttempt) => Promise<void>;
  resetSubmission: () => void;
}

export function useBidSubmission(
  auction: AuctionDetail,
): BidSubmissionControls {
  const sendAttempt = useSendAttempt(auction.id);
  const [submission, setSubmission] = useState<BidSubmission | null>(null);

  async function submitOffer(offer: BidOffer): Promise<void> {
    const attempt = {
      offer,
      idempotencyKey: nanoid(),
      previousAuction: auction,
    };
    setSubmission({ status: 'submitting' });
    const result = await sendAttempt(attempt);
    if (result.status === 'unknown') {
      await repeatAttempt(attempt);
    } else {
      setSubmission(result);
    }
  }

  async function repeatAttempt(attempt: BidAttempt): Promise<void> {
    setSubmission({ ...attempt, status: 'checking' });
    const result = await sendAttempt(attempt);
    // The response to a repeat can include later bids, so it is no responseAuction.
    setSubmission(
      result.status === 'accepted'
        ? { ...attempt, status: 'accepted' }
        : result,
    );
  }

  // The screen keeps polling, and a poll can settle what the requests left unknown.
  if (
    submission?.status === 'unknown' &&
    isOfferRecorded(submission.offer, submission.previousAuction, auction)
  ) {
    setSubmission({ ...submission, status: 'accepted' });
  }

  return {
    submission,
    submitOffer,
    repeatAttempt,
    resetSubmission: () => setSubmission(null),
  };
}

function useSendAttempt(
  auctionId: string,
): (attempt: BidAttempt) => Promise<SubmissionResult> {
  const [placeBid] = api.usePlaceBidMutation();
  const [setProxyBid] = api.useSetProxyBidMutation();

  return async attempt => {
    const {
      offer: { mode, amount },
      idempotencyKey,
    } = attempt;
    const { data, error } = await (mode === 'single'
      ? placeBid({ auctionId, bidRequest: { amount, idempotencyKey } })
      : setProxyBid({
          auctionId,
          proxyBidRequest: { maximumAmount: amount, idempotencyKey },
        }));
    if (data) {
      return { ...attempt, status: 'accepted', responseAuction: data.auction };
    }
    const responseError = getResponseError(error);
    return responseError && !isOutcomeUnknown(error)
      ? { ...attempt, status: 'rejected', error: responseError }
      : { ...attempt, status: 'unknown' };
  };
}
