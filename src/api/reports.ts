import { getTaxYearRange } from '../utils/dates';
import { api } from './client';
import { useApiQuery, type PagedSource } from './hooks';
import type {
  PageStatementDonor,
  PageStatementRow,
  RegisterPage,
  StatementGroup,
} from './schema';

const STATEMENT_RESOURCES = ['donation', 'donor', 'receipt_settings'];

export const useMonthReport = (taxYear: number) =>
  useApiQuery(
    ['report', 'months', taxYear],
    signal => api.get('/reports/months', { query: { taxYear }, signal }),
    { changesWith: ['donation'] },
  );

export const useCampaignReport = (taxYear: number) =>
  useApiQuery(
    ['report', 'campaigns', taxYear],
    signal =>
      api.get('/reports/campaigns', {
        query: getTaxYearRange(taxYear),
        signal,
      }),
    { changesWith: ['donation', 'campaign'] },
  );

export const useMethodReport = (taxYear: number) =>
  useApiQuery(
    ['report', 'methods', taxYear],
    signal =>
      api.get('/reports/methods', { query: getTaxYearRange(taxYear), signal }),
    { changesWith: ['donation'] },
  );

export const useDayReport = (date: string) =>
  useApiQuery(
    ['report', 'day', date],
    signal => api.get('/reports/day', { query: { date }, signal }),
    { changesWith: ['donation', 'user'] },
  );

export const getRegisterSource = (
  taxYear: number,
): PagedSource<RegisterPage> => ({
  key: ['report', 'receipts', taxYear],
  changesWith: ['donation'],
  fetchPage: (page, signal) =>
    api.get('/reports/receipts', {
      query: { ...getTaxYearRange(taxYear), ...page },
      signal,
    }),
});

export const fetchReadiness = (taxYear: number, signal: AbortSignal) =>
  api.get('/reports/statement', { query: { taxYear }, signal });

export const useReadiness = (taxYear: number) =>
  useApiQuery(
    ['report', 'readiness', taxYear],
    signal => fetchReadiness(taxYear, signal),
    {
      changesWith: STATEMENT_RESOURCES,
    },
  );

export const getStatementDonorSource = (
  taxYear: number,
  group: StatementGroup,
): PagedSource<PageStatementDonor> => ({
  key: ['report', 'statementDonors', taxYear, group],
  changesWith: STATEMENT_RESOURCES,
  fetchPage: (page, signal) =>
    api.get('/reports/statement/donors', {
      query: { taxYear, group, ...page },
      signal,
    }),
});

export const getStatementRowSource = (
  taxYear: number,
): PagedSource<PageStatementRow> => ({
  key: ['report', 'statementRows', taxYear],
  fetchPage: (page, signal) =>
    api.get('/reports/statement/rows', { query: { taxYear, ...page }, signal }),
});
