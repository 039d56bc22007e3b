import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { useImports, useVoidImport } from '../../api/imports';
import type { ImportRead } from '../../api/schema';
import { ImportCard } from '../../components/imports/ImportCard';
import {
  IconButton,
  icons,
  QueryList,
  ReasonSheet,
  Screen,
  showToast,
  useColumnCount,
} from '../../components/ui';

export function ImportHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const voidImport = useVoidImport();
  const [chosenImport, setChosenImport] = useState<ImportRead | null>(null);
  const importAction = {
    label: t('ledgerImport.title'),
    onPress: () => navigation.navigate('LedgerImport'),
  };

  async function submitVoid(id: string, reason: string) {
    await voidImport.mutateAsync({ id, reason });
    showToast(t('ledgerImport.void.done'));
  }

  return (
    <Screen
      title={t('ledgerImport.history.title')}
      actions={
        <IconButton
          icon={icons.Plus}
          variant="primary"
          requiresOnline
          {...importAction}
        />
      }
    >
      <QueryList
        query={useImports()}
        layout="cards"
        columnCount={useColumnCount(340)}
        getKey={item => item.id}
        renderItem={item => (
          <ImportCard
            ledgerImport={item}
            onVoid={() => setChosenImport(item)}
          />
        )}
        empty={{
          icon: icons.FileUp,
          title: t('ledgerImport.history.empty'),
          message: t('ledgerImport.history.emptyHint'),
          action: importAction,
        }}
      />
      {chosenImport && (
        <ReasonSheet
          isVisible
          title={t('ledgerImport.void.title', {
            count: chosenImport.importedCount,
          })}
          message={t('ledgerImport.void.message', {
            fileName: chosenImport.fileName,
          })}
          label={t('donations.void.reason')}
          limits={fieldLimits.ImportVoid.reason}
          confirmLabel={t('ledgerImport.void.confirm')}
          onClose={() => setChosenImport(null)}
          onSubmit={reason => submitVoid(chosenImport.id, reason)}
        />
      )}
    </Screen>
  );
}
