import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import {
  Button,
  Column,
  icons,
  IconTile,
  Note,
  Row,
  RowGroup,
  Text,
} from '../ui';
import { StepLayout, type StepProps } from './StepLayout';

const POINTS = [
  { name: 'format', icon: icons.Table2 },
  { name: 'preview', icon: icons.Eye },
  { name: 'repeat', icon: icons.Repeat },
] as const;

export function FileStep({
  errorText,
  onPickFile,
}: StepProps & { onPickFile(): void }) {
  const { t } = useTranslation();
  return (
    <StepLayout
      errorText={errorText}
      buttons={
        <Button
          grow
          icon={icons.FileUp}
          label={t('ledgerImport.file.choose')}
          requiresOnline
          onPress={onPickFile}
        />
      }
    >
      <Column align="center" gap="sm" style={styles.intro}>
        <IconTile icon={icons.FileSpreadsheet} size={64} isRound />
        <Text role="heading" variant="heading" align="center">
          {t('ledgerImport.file.title')}
        </Text>
      </Column>
      <RowGroup>
        {POINTS.map(({ name, icon }) => (
          <Row
            key={name}
            accessible
            gap="md"
            align="flex-start"
            style={styles.point}
          >
            <IconTile icon={icon} size={36} isRound />
            <Column grow>
              <Text weight="medium">
                {t(`ledgerImport.file.points.${name}.title`)}
              </Text>
              <Text variant="small" color="textSecondary">
                {t(`ledgerImport.file.points.${name}.message`)}
              </Text>
            </Column>
          </Row>
        ))}
      </RowGroup>
      <Note message={t('ledgerImport.file.limits')} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.md },
  point: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
