import { useEffect, useReducer } from 'react';

const RENDER_INTERVAL_MS = 500;

/** Keeps a component up to date with the fakes, which do not announce their changes. */
export function useRepeatedRender(): () => void {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(requestRender, RENDER_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return requestRender;
}
