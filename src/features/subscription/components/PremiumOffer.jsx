import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useAccount } from '../../account/api.js';
import { findHiddenReason } from '../../profile/findHiddenReason.js';
import { usePackagesQuery } from '../api.js';
import { useCheckout } from '../hooks/useCheckout.js';
import { useHeadline } from '../hooks/useHeadline.js';
import { findBestValuePackage } from '../pricing.js';
import { OutcomeNotice } from './OutcomeNotice.jsx';
import { PackageList } from './PackageList.jsx';
import { PaywallLayout } from './PaywallLayout.jsx';
import { PlanTiles } from './PlanTiles.jsx';
import { PurchaseButton } from './PurchaseButton.jsx';

function OfferFooter({ checkout, selectedPackage }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { purchase, restore, outcome } = checkout;
  const isPaid = outcome === 'activationPending';

  return (
    <>
      {outcome && <OutcomeNotice outcome={outcome} />}
      {isPaid && (
        <Button
          label={t('subscription.activate')}
          isDisabled={!isOnline}
          onPress={() => restore.mutate()}
        />
      )}
      {!isPaid && selectedPackage && (
        <PurchaseButton
          storePackage={selectedPackage}
          isLoading={purchase.isPending}
          isDisabled={!isOnline}
          onPress={() => purchase.mutate(selectedPackage.id)}
        />
      )}
      <View style={styles.legalLinks}>
        <LegalLinks />
      </View>
    </>
  );
}

function RestoreButton({ checkout }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Button
      variant="textOnDark"
      label={t('subscription.restore')}
      isLoading={checkout.restore.isPending}
      isDisabled={!isOnline}
      onPress={() => checkout.restore.mutate()}
    />
  );
}

/** Warns before a purchase that Premium does not make a hidden profile visible. */
function HiddenProfileNotice({ hiddenReason }) {
  const { t } = useTranslation();
  return (
    <Notice
      iconName="eye-off"
      title={t(`profile.visibility.${hiddenReason}.summary`)}
      message={t('subscription.hiddenProfile')}
    />
  );
}

/** The Paywall of a free member: the benefits, the packages and the Buy button. */
export function PremiumOffer({ reason }) {
  const { t } = useTranslation();
  const headline = useHeadline(reason);
  const hiddenReason = useAccount(findHiddenReason);
  const isIncognito = useAccount(account => account.user.isIncognito);
  const checkout = useCheckout();
  const packagesQuery = usePackagesQuery();
  const [selectedPackageId, setSelectedPackageId] = useState(null);
  const packages = packagesQuery.data ?? [];
  const selectedPackage =
    packages.find(({ id }) => id === selectedPackageId) ?? findBestValuePackage(packages);
  const hasNotice = Boolean(hiddenReason || isIncognito || checkout.outcome);

  return (
    <PaywallLayout
      headline={headline}
      headerAction={<RestoreButton checkout={checkout} />}
      footer={<OfferFooter checkout={checkout} selectedPackage={selectedPackage} />}
    >
      {hiddenReason && <HiddenProfileNotice hiddenReason={hiddenReason} />}
      {!hiddenReason && isIncognito && (
        <Notice iconName="eye-off" message={t('subscription.incognitoProfile')} />
      )}
      <PlanTiles plan="premium" highlightedFeature={reason} isAlwaysCompact={hasNotice} />
      <PackageList
        query={packagesQuery}
        selectedPackage={selectedPackage}
        onSelect={setSelectedPackageId}
      />
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  // The links keep their touch targets, but overlap the footer's spacing.
  legalLinks: { marginTop: -SPACING.s, marginBottom: -SPACING.sm },
});
