import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../../components/BackButton.jsx';
import { Button } from '../../../components/Button.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { ActiveSubscription } from '../components/ActiveSubscription.jsx';
import { PaywallIntroduction } from '../components/PaywallIntroduction.jsx';
import { PremiumOffer } from '../components/PremiumOffer.jsx';
import { useCheckout } from '../hooks/useCheckout.js';
import { useCloseOnActivation } from '../hooks/useCloseOnActivation.js';

// Below this height, the full introduction would push the packages out of view.
const MIN_FULL_LAYOUT_HEIGHT = 690;

function PaywallBackground() {
  const { colors } = useTheme();
  return (
    <>
      <Gradient colors={[colors.accentTint, colors.background, colors.superLikeTint]} isVertical />
      <View style={styles.lattice}>
        <Lattice color="accentBright" opacity={0.16} isFading />
      </View>
    </>
  );
}

export function PaywallScreen({ route }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isPremium, premiumUntil } = useAccount(account => account.user);
  const checkout = useCheckout();
  const [isCompact, setIsCompact] = useState(false);
  useCloseOnActivation(isPremium);

  return (
    <Screen background={<PaywallBackground />}>
      <View
        style={styles.content}
        onLayout={event => setIsCompact(event.nativeEvent.layout.height < MIN_FULL_LAYOUT_HEIGHT)}
      >
        <View style={styles.header}>
          <BackButton isClose />
          {!isPremium && (
            <Button
              variant="text"
              label={t('subscription.restore')}
              isLoading={checkout.restore.isPending}
              isDisabled={checkout.isBusy || !isOnline}
              onPress={() => checkout.restore.mutate()}
            />
          )}
        </View>
        {isPremium ? (
          <ActiveSubscription premiumUntil={premiumUntil}>
            <PaywallIntroduction reason="active" isCompact={isCompact} />
          </ActiveSubscription>
        ) : (
          <PremiumOffer checkout={checkout}>
            <PaywallIntroduction reason={route.params.reason} isCompact={isCompact} />
          </PremiumOffer>
        )}
      </View>
      <DoubleTapGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lattice: { position: 'absolute', top: 0, start: 0, end: 0, height: 340 },
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.s,
    paddingBottom: SPACING.xs,
  },
});
