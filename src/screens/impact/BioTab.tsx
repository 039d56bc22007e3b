import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBio } from '../../api/impact';
import type { BioRead } from '../../api/schema';
import { Portrait } from '../../components/impact/Portrait';
import { MarkdownView } from '../../components/markdown/MarkdownView';
import {
  Column,
  IconButton,
  icons,
  Note,
  QueryScrollView,
  Screen,
  StateMessage,
  type TabScreenProps,
} from '../../components/ui';
import { formatTimeAgo } from '../../utils/dateFormats';

export function BioTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useBio();
  const openForm = () =>
    query.data && navigation.navigate('BioForm', { bio: query.data });
  return (
    <Screen
      {...screenProps}
      fill="surface"
      actions={
        <IconButton
          icon={icons.Pencil}
          variant="primary"
          label={t('impact.bio.edit')}
          requiresOnline
          disabled={!query.data}
          onPress={openForm}
        />
      }
    >
      <QueryScrollView query={query}>
        {bio =>
          bio.body || bio.photoKey ? (
            <Biography bio={bio} />
          ) : (
            <StateMessage
              icon={icons.BookOpen}
              title={t('impact.bio.empty')}
              message={t('impact.bio.emptyHint')}
              action={{
                label: t('impact.bio.write'),
                requiresOnline: true,
                onPress: openForm,
              }}
            />
          )
        }
      </QueryScrollView>
    </Screen>
  );
}

function Biography({ bio: { body, photoKey, updatedAt } }: { bio: BioRead }) {
  const { t } = useTranslation();
  return (
    <>
      {photoKey && (
        <Column align="center">
          <Portrait
            photoKey={photoKey}
            name={t('impact.bio.photo')}
            size={128}
          />
        </Column>
      )}
      <MarkdownView markdown={body} />
      {updatedAt && (
        <Note
          icon={icons.Clock}
          message={t('impact.updated', { time: formatTimeAgo(updatedAt) })}
        />
      )}
    </>
  );
}
