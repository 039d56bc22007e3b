import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getLinkTargetKind,
  useLinkTargets,
  type LinkTargetKind,
} from '../../api/linkTargets';
import { formatDay } from '../../utils/dateFormats';
import {
  ActionRow,
  Button,
  Field,
  icons,
  Input,
  QueryView,
  RowGroup,
  SearchField,
  SegmentedControl,
  Sheet,
  StateMessage,
} from '../ui';

const SOURCES = ['event', 'post', 'typed'] as const;
const TARGET_ICONS = { event: icons.CalendarDays, post: icons.BookOpen };

type Props = { link: string; onSelect(link: string): void };

/** Picks what a broadcast opens. An empty link means nothing. */
export function LinkSheet({
  link,
  onSelect,
  onClose,
}: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const initialSource = link ? (getLinkTargetKind(link) ?? 'typed') : 'event';
  const [source, setSource] = useState<(typeof SOURCES)[number]>(initialSource);
  return (
    <Sheet title={t('broadcasts.link.title')} isVisible onClose={onClose}>
      {link !== '' && (
        <Button
          variant="neutral"
          size="small"
          icon={icons.X}
          label={t('broadcasts.link.remove')}
          onPress={() => onSelect('')}
        />
      )}
      <SegmentedControl
        options={SOURCES.map(value => ({
          value,
          label: t(`broadcasts.link.kinds.${value}`),
        }))}
        value={source}
        onChange={setSource}
      />
      {source === 'typed' ? (
        <TypedLink
          link={initialSource === 'typed' ? link : ''}
          onSelect={onSelect}
        />
      ) : (
        <TargetList key={source} kind={source} onSelect={onSelect} />
      )}
    </Sheet>
  );
}

function TargetList({
  kind,
  onSelect,
}: Pick<Props, 'onSelect'> & { kind: LinkTargetKind }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const query = useLinkTargets(kind, search);
  return (
    <>
      <SearchField
        placeholder={t(`broadcasts.link.search.${kind}`)}
        onSearch={setSearch}
      />
      <QueryView query={query}>
        {targets =>
          targets.length === 0 ? (
            <StateMessage
              icon={search ? icons.SearchX : TARGET_ICONS[kind]}
              tone="neutral"
              title={t(
                search
                  ? 'common.states.noResults'
                  : `broadcasts.link.empty.${kind}`,
              )}
            />
          ) : (
            <RowGroup>
              {targets.map(target => (
                <ActionRow
                  key={target.link}
                  icon={TARGET_ICONS[kind]}
                  label={target.title}
                  subtitle={target.date && formatDay(target.date)}
                  onPress={() => onSelect(target.link)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}

function TypedLink({ link, onSelect }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(link);
  const label = t('broadcasts.link.address');
  return (
    <>
      <Field label={label} hint={t('broadcasts.link.addressHint')}>
        <Input
          aria-label={label}
          kind="url"
          placeholder="https://"
          value={text}
          onChangeText={setText}
        />
      </Field>
      <Button
        label={t('broadcasts.link.use')}
        disabled={text.trim() === ''}
        onPress={() => onSelect(text.trim())}
      />
    </>
  );
}
