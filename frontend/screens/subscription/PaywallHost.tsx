import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import terrainPicture from '../../assets/images/terrain.jpg';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Flex';
import { GradientFill } from '../../components/GradientFill';
import { Icon, type IconName } from '../../components/Icon';
import { ModalLayer } from '../../components/ModalLayer';
import { RoundButton } from '../../components/RoundButton';
import { TitleBlock } from '../../components/TitleBlock';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { brandColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { PaywallOffer } from './PaywallOffer';

const BENEFITS = ['maps', 'terrain', 'offline'] as const;
const EMBLEM_SIZE = 64;

function GoldBadge({ icon, size }: { icon: IconName; size: number }) {
  return (
    <View style={[useStyles().badge, { width: size, height: size }]}>
      <GradientFill name="gold" direction="diagonal" />
      <Icon name={icon} size={0.55 * size} color={brandColors.charcoal} />
    </View>
  );
}

function Paywall() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { subscription } = useRuntime();
  return (
    <>
      <StatusBar style="dark" />
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.picture, { minHeight: insets.top + 96 }]}>
          <Image aria-hidden source={terrainPicture} resizeMode="cover" style={styles.image} />
        </View>
        <Column gap="md" style={styles.description}>
          <View style={styles.emblem}>
            <GoldBadge icon="diamond" size={EMBLEM_SIZE} />
          </View>
          <Column>
            <AppText role="heading" variant="display" align="center">
              {t('subscription.title')}
            </AppText>
            <AppText tone="neutral" align="center">
              {t('subscription.tagline')}
            </AppText>
          </Column>
          {BENEFITS.map((benefit) => (
            <Row key={benefit} gap="md">
              <GoldBadge icon="checkmark" size={28} />
              <TitleBlock
                title={t(`subscription.benefits.${benefit}.title`)}
                subtitle={t(`subscription.benefits.${benefit}.subtitle`)}
              />
            </Row>
          ))}
        </Column>
      </ScrollView>
      <View style={[styles.offer, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        <PaywallOffer />
      </View>
      <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
        <RoundButton
          variant="floating"
          icon="close"
          label={t('common.actions.close')}
          onPress={subscription.closePaywall}
        />
      </View>
    </>
  );
}

/** Shows the paywall over the whole screen after `subscription.openPaywall`. */
export function PaywallHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { subscription } = useRuntime();
  const isOpen = useStoreValue(subscription.store, (state) => state.isPaywallOpen);
  const { height } = useSafeAreaFrame();
  return (
    <ModalLayer
      isOpen={isOpen}
      label={t('subscription.title')}
      placement="bottom"
      onClose={subscription.closePaywall}
      surfaceStyle={[styles.surface, { height }]}
    >
      <Paywall />
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { flexShrink: 0, backgroundColor: colors.card },
  scrollContent: { flexGrow: 1 },
  picture: { flexGrow: 1, marginBottom: -radius.sheet },
  image: { position: 'absolute', width: '100%', height: '100%' },
  description: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  emblem: {
    alignSelf: 'center',
    marginTop: -EMBLEM_SIZE / 2 - spacing.xs,
    marginBottom: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  badge: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.pill },
  offer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  closeButton: { position: 'absolute', right: spacing.lg },
}));
