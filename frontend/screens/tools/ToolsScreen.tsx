import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Flex';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/tokens';
import { PositionCard } from './PositionCard';
import { CompassThumbnail, DashboardThumbnail, GisThumbnail, HorizonThumbnail } from './tool-thumbnails';

const TOOLS = [
  { name: 'dashboard', screenName: 'Dashboard', tone: 'success', Thumbnail: DashboardThumbnail },
  { name: 'compass', screenName: 'Compass', tone: 'premium', Thumbnail: CompassThumbnail },
  { name: 'horizon', screenName: 'Horizon', tone: 'action', Thumbnail: HorizonThumbnail },
  { name: 'gisTool', screenName: 'GisTool', tone: 'route', Thumbnail: GisThumbnail },
] as const;

export function ToolsScreen({ navigation }: RootScreenProps<'Tools'>) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const hasMotion = useStoreValue(useRuntime().orientation.store, (state) => state.hasMotion);
  const availableTools = TOOLS.filter(({ name }) => name !== 'horizon' || hasMotion);
  return (
    <Screen title={t('tools.title')}>
      <Row gap="md" align="stretch" isWrapping>
        {availableTools.map(({ name, screenName, tone, Thumbnail }) => (
          <Card key={name} variant="flush" onPress={() => navigation.navigate(screenName)} style={styles.card}>
            <View aria-hidden style={[styles.thumbnail, { backgroundColor: tones[tone].tint }]}>
              <Thumbnail />
            </View>
            <View style={styles.caption}>
              <AppText variant="label">{t(`${name}.title`)}</AppText>
              <AppText variant="caption" tone="neutral">
                {t(`tools.descriptions.${name}`)}
              </AppText>
            </View>
          </Card>
        ))}
      </Row>
      <PositionCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Two cards share a row, and a card without a neighbor fills it.
  card: { flexBasis: '40%', flexGrow: 1 },
  thumbnail: { height: 150, alignItems: 'center', justifyContent: 'center' },
  caption: { paddingHorizontal: spacing.lg - 1, paddingVertical: spacing.md },
});
