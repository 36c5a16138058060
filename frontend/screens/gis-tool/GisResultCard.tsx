import { POSITION_FORMATS } from '@tarnway/core/geo/format-position';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Statistic } from '../../components/Statistic';
import type { ValueSize } from '../../components/ValueText';
import type { GisTask } from '../../features/gis-tool/gis-inputs';
import type { GisResult, ResultValue } from '../../features/gis-tool/gis-result';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { PositionFormatList } from '../tools/PositionFormatList';
import { GisDiagram } from './GisDiagram';
import { GisMapSheet } from './GisMapSheet';

function ValueRow({ values, size }: { values: ResultValue[]; size: ValueSize }) {
  if (values.length === 0) return null;
  return (
    <Row isWrapping>
      {values.map((value) => (
        <View key={value.label} style={styles.value}>
          <Statistic {...value} size={size} />
        </View>
      ))}
    </Row>
  );
}

export function GisResultCard({ task, result }: { task: GisTask; result: GisResult }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowScreen();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { figure, primaryValues, secondaryValues, position, note, failure } = result;

  function openMap() {
    Keyboard.dismiss();
    setIsMapOpen(true);
  }

  return (
    <Card>
      {failure && <CardHeading icon="ban" tone="premium" title={failure.title} subtitle={failure.message} />}
      <ValueRow values={primaryValues} size={task === 'distance' && !isNarrow ? 'display' : 'title'} />
      {note && (
        <Row align="flex-start">
          <Icon name="information-circle" size={20} tone="premium" />
          <AppText variant="small" tone="premium" style={styles.note}>
            {note}
          </AppText>
        </Row>
      )}
      {task === 'conversion' && <PositionFormatList position={figure.points.A} formats={POSITION_FORMATS} />}
      <GisDiagram figure={figure} />
      <ValueRow values={secondaryValues} size="label" />
      <Row isWrapping>
        <Button
          isFlexible
          size="small"
          variant="tinted"
          icon="map-outline"
          label={t('gisTool.showOnMap')}
          onPress={openMap}
        />
        {position && (
          <Button
            isFlexible
            size="small"
            variant="tinted"
            tone="route"
            icon="flag-outline"
            label={t(task === 'distance' ? 'gisTool.saveMidpoint' : 'gisTool.saveWaypoint')}
            onPress={() => navigation.navigate('WaypointEdit', { position })}
          />
        )}
      </Row>
      {isMapOpen && <GisMapSheet result={result} onClose={() => setIsMapOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two values share a row, and a value without a neighbor fills it.
  value: { flexBasis: '40%', flexGrow: 1, minWidth: 0 },
  note: { flex: 1 },
});
