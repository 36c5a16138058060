import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { CardHeading } from '../../components/CardHeading';
import { Column, Row } from '../../components/Flex';
import { Attribution } from '../../components/map/Attribution';
import { StatusBarScrim } from '../../components/map/StatusBarScrim';
import { MapPanel } from '../../components/MapPanel';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { RoundButton } from '../../components/RoundButton';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { TerrainScene } from '../../features/terrain/terrain-scene';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { TerrainFailure } from '../../services/terrain-view';
import { illustrationColors } from '../../styles/illustration-colors';
import { radius, spacing } from '../../styles/tokens';
import { useTerrainPage } from './useTerrainPage';

const CAMERA_BUTTONS = [
  { command: 'orbitLeft', icon: 'arrow-undo-outline' },
  { command: 'orbitRight', icon: 'arrow-redo-outline' },
  { command: 'tilt', icon: 'swap-vertical' },
  { command: 'reset', icon: 'scan-outline' },
] as const;

export function TerrainViewer({ scene, onFailure }: { scene: TerrainScene; onFailure(failure: TerrainFailure): void }) {
  const { t } = useTranslation();
  const { TerrainView } = useRuntime().services;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { viewRef, handleEvent, page, isDrawn, flightFraction, creditedSources } = useTerrainPage(scene, onFailure);
  const { line } = scene;
  return (
    <Column isFlexible>
      <Column isFlexible>
        <View style={[StyleSheet.absoluteFill, styles.view]}>
          <TerrainView ref={viewRef} label={t('terrain.viewLabel')} onEvent={handleEvent} />
        </View>
        <StatusBarScrim />
        <Row
          isFlexible
          align="flex-start"
          justify="space-between"
          style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}
        >
          <RoundButton
            variant="floating"
            icon="arrow-back"
            label={t('common.actions.back')}
            onPress={navigation.goBack}
          />
          <Column gap="sm">
            {CAMERA_BUTTONS.map(({ command, icon }) => (
              <RoundButton
                key={command}
                variant="floating"
                icon={icon}
                label={t(`terrain.${command}`)}
                onPress={() => page?.sendCommand({ type: 'moveCamera', command })}
              />
            ))}
          </Column>
        </Row>
        <Row style={styles.attribution}>
          <Attribution sources={creditedSources} />
        </Row>
      </Column>
      <MapPanel hasBottomInset>
        <CardHeading
          icon="cube"
          tone="premium"
          title={line?.name ?? t('terrain.title')}
          subtitle={t(isDrawn ? 'terrain.hint' : 'terrain.loading')}
          accessory={
            isDrawn ? (
              !isOnline && <Pill icon="cloud-offline-outline" label={t('terrain.offline')} />
            ) : (
              <ActivityIndicator aria-hidden size={22} />
            )
          }
        />
        {line && flightFraction === null && (
          <Button
            icon="airplane"
            label={t('terrain.startFlight')}
            isDisabled={!page}
            onPress={() => page?.sendCommand({ type: 'startFlight', segments: line.segments })}
          />
        )}
        {flightFraction !== null && (
          <Row gap="lg">
            <Column isFlexible>
              <ProgressBar fraction={flightFraction} label={t('terrain.flightProgress')} />
            </Column>
            <Button
              variant="tinted"
              icon="stop"
              label={t('terrain.stopFlight')}
              onPress={() => page?.sendCommand({ type: 'stopFlight' })}
            />
          </Row>
        )}
      </MapPanel>
    </Column>
  );
}

const styles = StyleSheet.create({
  view: { bottom: -radius.sheet, backgroundColor: illustrationColors.skyBottom },
  controls: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  attribution: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, pointerEvents: 'none' },
});
