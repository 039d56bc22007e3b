import { ImportHistoryScreen } from '../../screens/imports/ImportHistoryScreen';
import { LedgerImportScreen } from '../../screens/imports/LedgerImportScreen';
import { DayCollectionScreen } from '../../screens/reports/DayCollectionScreen';
import { ReceiptRegisterScreen } from '../../screens/reports/ReceiptRegisterScreen';
import { StatementDonorsScreen } from '../../screens/reports/StatementDonorsScreen';
import { YearlyStatementScreen } from '../../screens/reports/YearlyStatementScreen';

export const treasuryScreens = {
  DayCollection: DayCollectionScreen,
  ImportHistory: ImportHistoryScreen,
  LedgerImport: LedgerImportScreen,
  ReceiptRegister: ReceiptRegisterScreen,
  StatementDonors: StatementDonorsScreen,
  YearlyStatement: YearlyStatementScreen,
};
