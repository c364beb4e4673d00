import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  DEFAULT_TOP_UP,
  MAXIMUM_TOP_UP,
  MINIMUM_TOP_UP,
} from '../../config/topUps';
import { useFormSubmission } from '../../hooks/forms/useFormSubmission';
import { useIdempotencyKey } from '../../hooks/forms/useIdempotencyKey';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootStackParamList } from '../../navigation/types';
import { api } from '../../services/api';
import { topUpStartedFromAuction } from '../../store/ui/topUpSlice';
import { groupDigits } from '../../utils/format/formatNumber';
import { createAmountSchema } from '../../utils/schemas/amountSchema';
import { clampTopUpAmount } from './topUpRules';

const topUpSchema = z.object({
  amount: createAmountSchema({
    minimum: MINIMUM_TOP_UP,
    maximum: MAXIMUM_TOP_UP,
  }),
});

interface TopUpForm {
  amountText: string;
  setAmountText: (text: string) => void;
  /** Null while amountText is not a valid top-up. */
  amount: number | null;
  amountError: string | undefined;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  submitError: unknown;
}

export function useTopUpForm({
  amount: initialAmount = DEFAULT_TOP_UP,
  returnAuctionId,
}: RootStackParamList['AddFunds'] = {}): TopUpForm {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [createTopUp] = api.useCreateTopUpMutation();
  const { getKey } = useIdempotencyKey();
  const form = useForm({
    resolver: zodResolver(topUpSchema),
    defaultValues: { amount: groupDigits(clampTopUpAmount(initialAmount)) },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'amount',
  });

  const submission = useFormSubmission(form, async values => {
    const { id: topUpId, checkoutUrl } = await createTopUp({
      topUpRequest: { ...values, idempotencyKey: getKey(values) },
    }).unwrap();
    if (returnAuctionId !== undefined) {
      dispatch(
        topUpStartedFromAuction({ topUpId, auctionId: returnAuctionId }),
      );
    }
    if (navigation.isFocused()) {
      // With Wallet directly beneath it, every way of closing Checkout ends there.
      navigation.navigate('Tabs', { screen: 'Wallet' }, { pop: true });
      navigation.navigate('Checkout', { topUpId, checkoutUrl });
    }
  });

  return {
    ...submission,
    amountText: field.value,
    setAmountText: field.onChange,
    amount: topUpSchema.shape.amount.safeParse(field.value).data ?? null,
    amountError: fieldState.error?.message,
  };
}
