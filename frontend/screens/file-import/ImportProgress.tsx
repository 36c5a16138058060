import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';

interface ImportProgressProps {
  step: 'reading' | 'saving';
  fileName: string;
  fraction: number;
}

export function ImportProgress({ step, fileName, fraction }: ImportProgressProps) {
  const { t } = useTranslation();
  const title = t(`fileImport.${step}`);
  return (
    <EmptyState title={title} message={t('fileImport.progressHint')}>
      <Card style={styles.card}>
        <CardHeading
          icon="document"
          tone="action"
          title={fileName || t('fileImport.unnamedFile')}
          accessory={
            <AppText variant="label">{t('fileImport.percent', { percent: Math.floor(fraction * 100) })}</AppText>
          }
        />
        <ProgressBar fraction={fraction} label={title} />
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
});
