import { auctionDetail } from './en/auctionDetail';
import { auctions } from './en/auctions';
import { auth } from './en/auth';
import { bidding } from './en/bidding';
import { camera } from './en/camera';
import { common } from './en/common';
import { deletion } from './en/deletion';
import { format } from './en/format';
import { inspection } from './en/inspection';
import { listing } from './en/listing';
import { media } from './en/media';
import { myBids } from './en/myBids';
import { notifications } from './en/notifications';
import { operator } from './en/operator';
import { profile } from './en/profile';
import { requests } from './en/requests';
import { sale } from './en/sale';
import { wallet } from './en/wallet';

export const resources = {
  en: {
    auctionDetail,
    auctions,
    auth,
    bidding,
    camera,
    common,
    deletion,
    format,
    inspection,
    listing,
    media,
    myBids,
    notifications,
    operator,
    profile,
    requests,
    sale,
    wallet,
  },
} as const;
