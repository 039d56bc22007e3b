import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RowIssue } from '../../api/schema';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../utils/dateFormats';
import { Badge, Button, Column, Note, Row, RowGroup, Text } from '../ui';

const PAGE_SIZE = 20;

type Props = {
  issues: RowIssue[];
  totalCount: number;
  tone: 'error' | 'warning';
};

function getIssueText({ code, otherAmount, otherDate }: RowIssue): string {
  return t(`ledgerImport.issues.${code}`, {
    amount: otherAmount,
    date: otherDate && formatDate(otherDate),
  });
}

export function IssueList({ issues, totalCount, tone }: Props) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const isAllShown = shownCount >= issues.length;
  return (
    <>
      <RowGroup>
        {issues.slice(0, shownCount).map((issue, index) => (
          <Column key={index} accessible gap="xs" style={styles.issue}>
            <Row wrap>
              <Badge
                tone={tone}
                label={t('ledgerImport.row', { number: issue.rowNumber })}
              />
              <Text variant="small" weight="semibold">
                {[
                  issue.field && t(`ledgerImport.fields.${issue.field}`),
                  issue.value,
                ]
                  .filter(Boolean)
                  .join(': ')}
              </Text>
            </Row>
            <Text variant="small" color="textBody">
              {getIssueText(issue)}
            </Text>
          </Column>
        ))}
      </RowGroup>
      {!isAllShown && (
        <Button
          variant="link"
          label={t('common.loadMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {isAllShown && totalCount > issues.length && (
        <Note
          message={t('ledgerImport.review.unlisted', {
            count: totalCount - issues.length,
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  issue: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
