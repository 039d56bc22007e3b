import { createContext } from 'react';

import { useRequiredContext } from '../utils/useRequiredContext';
import type { Adapters } from './types';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
