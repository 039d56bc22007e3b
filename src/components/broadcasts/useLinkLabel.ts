import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import { getLinkTargetKind, useLinkTargetTitle } from '../../api/linkTargets';

/** Names what `link` opens: an event's or a post's title, or the typed link itself. */
export function useLinkLabel(link: string): string {
  const { t } = useTranslation();
  const { data: title, error } = useLinkTargetTitle(link);
  const kind = getLinkTargetKind(link);
  if (kind === null) {
    return link || t('broadcasts.link.none');
  }
  if (hasErrorCode(error, 'not_found')) {
    return t('broadcasts.link.unavailable');
  }
  return title ?? t(`broadcasts.link.kinds.${kind}`);
}
