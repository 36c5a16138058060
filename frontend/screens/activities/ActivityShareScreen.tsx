import { fromBase64 } from '@exodus/bytes/base64.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRuntime } from '../../contexts/RuntimeContext';
import { ThemeContext, useTheme } from '../../contexts/ThemeContext';
import type { ActivityDetail } from '../../features/activities/types';
import { shareExportFile } from '../../features/file-export/export-file';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../navigation/types';
import { darkTheme, lightTheme } from '../../styles/theme';
import { ActivityLoader } from './ActivityLoader';
import { ShareCard } from './ShareCard';

function ShareContent({ activity }: { activity: ActivityDetail }) {
  const { t } = useTranslation();
  const { fileStorage } = useRuntime().services;
  const [isDark, setIsDark] = useState(useTheme().isDark);
  const cardRef = useRef<View>(null);
  const [shareImage, isSharing] = useAsyncAction(async () => {
    const image = fromBase64(await captureRef(cardRef, { format: 'png', result: 'base64' }));
    await shareExportFile(fileStorage, {
      name: activity.name,
      extension: 'png',
      mimeType: 'image/png',
      writeContent: (writeChunk) => writeChunk(image),
    });
  });
  return (
    <Screen
      title={t('activities.share.title')}
      footer={
        <Button
          isFlexible
          icon="share-outline"
          label={t('activities.share.action')}
          isLoading={isSharing}
          onPress={shareImage}
        />
      }
    >
      <Card variant="flush">
        <ThemeContext value={isDark ? darkTheme : lightTheme}>
          <ShareCard ref={cardRef} activity={activity} />
        </ThemeContext>
      </Card>
      <SegmentedControl
        label={t('activities.share.style')}
        options={[
          { value: false, label: t('activities.share.light') },
          { value: true, label: t('activities.share.dark') },
        ]}
        selectedValue={isDark}
        onSelect={setIsDark}
      />
    </Screen>
  );
}

export function ActivityShareScreen({ route }: RootScreenProps<'ActivityShare'>) {
  const { t } = useTranslation();
  return (
    <ActivityLoader
      {...route.params}
      title={t('activities.share.title')}
      renderScreen={(activity) => <ShareContent activity={activity} />}
    />
  );
}
