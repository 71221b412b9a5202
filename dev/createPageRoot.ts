import { createRoot, type Root } from 'react-dom/client';

export function createPageRoot(): Root {
  const element = document.getElementById('root');
  if (!element) {
    throw new Error('The page has no element with id "root"');
  }
  return createRoot(element);
}
