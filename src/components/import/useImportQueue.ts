import { useCallback, useRef, useState } from 'react';
import type { ImportSource } from '../../domain/transfer/importFiles';

interface ImportRequest {
  key: number;
  sources: readonly ImportSource[];
}

/** What arrives while a preview is open waits for its turn, so it never replaces that preview. */
export function useImportQueue() {
  const [requests, setRequests] = useState<ImportRequest[]>([]);
  const lastKey = useRef(0);
  const [currentRequest] = requests;

  const enqueueSources = useCallback((sources: readonly ImportSource[]) => {
    lastKey.current += 1;
    const request = { key: lastKey.current, sources };
    setRequests(queue => [...queue, request]);
  }, []);

  function finishRequest() {
    setRequests(queue => queue.filter(request => request !== currentRequest));
  }

  return { currentRequest, enqueueSources, finishRequest };
}
