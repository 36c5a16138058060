import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { IconBadge } from '../../components/IconBadge';
import { Pill } from '../../components/Pill';
import type { GisTask } from '../../features/gis-tool/gis-inputs';

const EXAMPLES = ['46.5, 8.5', '46°30′00″N 8°30′00″E', '32T 461634 5149725', 'geo:46.5,8.5'];

/** Stands in for the result until every input is valid. */
export function GisPromptCard({ task }: { task: GisTask }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon="analytics" tone="route" />
        <Column isFlexible>
          <AppText variant="small" weight="semibold">
            {t(`gisTool.prompts.${task}`)}
          </AppText>
        </Column>
      </Row>
      <AppText variant="caption" tone="neutral">
        {t('gisTool.pasteHint')}
      </AppText>
      <Row isWrapping>
        {EXAMPLES.map((example) => (
          <Pill key={example} label={example} />
        ))}
      </Row>
    </Card>
  );
}
