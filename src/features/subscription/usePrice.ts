import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';

interface PriceQuery {
  /** `null` until the store has answered. */
  price: string | null;
  loadPrice: AsyncAction<[]>;
}

export function usePrice(): PriceQuery {
  const { billing } = useServices();
  const [price, setPrice] = useState<string | null>(null);
  const loadPrice = useAsyncAction(() => billing.getPrice().then(setPrice));
  useOnlineEffect(() => {
    if (price === null) loadPrice.run();
  });
  return { price, loadPrice };
}
