import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Flex';
import { ValueText } from '../../components/ValueText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatHeading } from '../../i18n/format-bearing';
import { formatNumber } from '../../i18n/formatter';
import { useDeclinationDeg, useRoundedHeadingDeg } from './useCompassReading';

export function HeadingReadout({ hasCompass }: { hasCompass: boolean }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const headingDeg = useRoundedHeadingDeg();
  const heading = formatHeading(headingDeg);
  const declinationDeg = useDeclinationDeg();

  function formatCaption(): string {
    if (headingDeg === null) return t(hasCompass ? 'compass.awaitingField' : 'compass.awaitingCourse');
    if (declinationDeg === null) return t('compass.declinationUnknown');
    const degrees = formatNumber(Math.abs(declinationDeg), 1);
    return t(declinationDeg < 0 ? 'compass.declinationWest' : 'compass.declinationEast', { degrees });
  }

  return (
    <Column align="center">
      <View accessible role="group" aria-label={`${t('compass.heading')}: ${heading.text}`}>
        <ValueText measurement={heading} size={isNarrow ? 'display' : 'hero'} />
      </View>
      <AppText variant="caption" tone="neutral">
        {formatCaption()}
      </AppText>
    </Column>
  );
}
