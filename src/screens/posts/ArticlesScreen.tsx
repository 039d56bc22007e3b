import { useTranslation } from 'react-i18next';

import { PostListTab } from './PostListTab';

export function ArticlesScreen() {
  const { t } = useTranslation();
  return (
    <PostListTab
      title={t('shell.modules.Articles')}
      leading="menu"
      isNews={false}
    />
  );
}
