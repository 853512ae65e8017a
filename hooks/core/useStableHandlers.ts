import { useLayoutEffect, useRef, useState } from 'react';

type Handler = (...parameters: never[]) => unknown;

/** Returns event handlers that keep their identity and call those of the latest render. */
export function useStableHandlers<Handlers extends Record<keyof Handlers, Handler>>(
  handlers: Handlers,
): Handlers {
  const latestHandlers = useRef(handlers);
  useLayoutEffect(() => {
    latestHandlers.current = handlers;
  });

  const [stableHandlers] = useState(() => {
    const forwarders = {} as Record<keyof Handlers, Handler>;
    for (const name of Object.keys(handlers) as (keyof Handlers)[]) {
      forwarders[name] = (...parameters) => latestHandlers.current[name](...parameters);
    }
    return forwarders as Handlers;
  });
  return stableHandlers;
}
