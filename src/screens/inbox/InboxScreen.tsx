import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { useInquiries } from '../../api/inquiries';
import { inquiryStateValues, type InquiryState } from '../../api/schema';
import { InquiryRow } from '../../components/inbox/InquiryRow';
import { MoveBar } from '../../components/inbox/MoveBar';
import {
  FilterBar,
  IconButton,
  icons,
  QueryList,
  Screen,
  SelectionButtons,
  SearchField,
  Tabs,
} from '../../components/ui';
import { useSelection } from '../../utils/useSelection';

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState<InquiryState>('open');
  const [search, setSearch] = useState<string>();
  const inquiries = useInquiries({ state, search });
  const selection = useSelection(
    inquiries.data,
    fieldLimits.InquirySelection.ids.maxItems,
  );
  const addAction = {
    label: t('inbox.add'),
    onPress: () => navigation.navigate('InquiryForm'),
  };

  const listActions = (
    <>
      <IconButton
        icon={icons.ListChecks}
        label={t('inbox.select')}
        disabled={!inquiries.data?.length}
        requiresOnline
        onPress={selection.start}
      />
      <IconButton
        icon={icons.Plus}
        variant="primary"
        requiresOnline
        {...addAction}
      />
    </>
  );

  return (
    <Screen
      title={
        selection.isActive
          ? t('inbox.selectedCount', { count: selection.ids.length })
          : t('shell.modules.Inbox')
      }
      leading="menu"
      fill="surface"
      actions={
        selection.isActive ? (
          <SelectionButtons selection={selection} />
        ) : (
          listActions
        )
      }
      tabs={
        <Tabs
          tabs={inquiryStateValues.map(value => ({
            value,
            label: t(`inbox.states.${value}`),
          }))}
          value={state}
          onChange={newState => {
            selection.end();
            setState(newState);
          }}
        />
      }
    >
      <FilterBar
        search={
          <SearchField placeholder={t('inbox.search')} onSearch={setSearch} />
        }
      />
      <QueryList
        key={state}
        query={inquiries}
        getKey={inquiry => inquiry.id}
        isFiltered={Boolean(search)}
        renderItem={inquiry => (
          <InquiryRow
            inquiry={inquiry}
            isSelected={
              selection.isActive
                ? selection.ids.includes(inquiry.id)
                : undefined
            }
            onPress={() =>
              selection.isActive
                ? selection.toggle(inquiry.id)
                : navigation.navigate('InquiryDetail', { inquiry })
            }
            onLongPress={() => selection.toggle(inquiry.id)}
          />
        )}
        empty={{
          icon: icons.Inbox,
          title: t(`inbox.empty.${state}`),
          message: t('inbox.emptyHint'),
          action: addAction,
        }}
      />
      {selection.isActive && (
        <MoveBar
          ids={selection.ids}
          currentState={state}
          onMoved={selection.end}
        />
      )}
    </Screen>
  );
}
