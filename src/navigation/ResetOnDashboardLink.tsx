import { Fragment, useState, type ReactNode } from 'react';

import { isDashboardLink } from '../utils/useOpenModule';

type Props = { params: object | undefined; children: ReactNode };

/**
 * A module stays mounted with its tab, search and filters. A dashboard card mounts it afresh,
 * so that it shows what the card counted.
 */
export function ResetOnDashboardLink({ params, children }: Props) {
  const [lastLink, setLastLink] = useState({ params, count: 0 });
  if (isDashboardLink(params) && params !== lastLink.params) {
    setLastLink({ params, count: lastLink.count + 1 });
  }
  return <Fragment key={lastLink.count}>{children}</Fragment>;
}
