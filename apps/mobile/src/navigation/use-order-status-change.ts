import { useEffect, useEffectEvent, useRef } from 'react';

import { useCurrentOrder } from '../queries/orders';

/** Calls `listener` when an order starts or changes its status, but not on mount. */
export function useOrderStatusChange(listener: () => void) {
  const status = useCurrentOrder()?.status;
  const previousStatus = useRef(status);
  const handleChange = useEffectEvent(listener);

  useEffect(() => {
    if (status && status !== previousStatus.current) {
      handleChange();
    }
    previousStatus.current = status;
  }, [status]);
}
