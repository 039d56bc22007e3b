import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import * as icons from './icons';

type Props = { selection: { selectAll(): void; end(): void } };

/** The header's actions while a list is in selection mode. */
export function SelectionButtons({ selection }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={icons.CheckCheck}
        label={t('common.selectAll')}
        onPress={selection.selectAll}
      />
      <IconButton
        icon={icons.X}
        label={t('common.endSelection')}
        onPress={selection.end}
      />
    </>
  );
}
