import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { usePackagesQuery } from '../api.js';
import { findBestValuePackage } from '../pricing.js';
import { OutcomeNotice } from './OutcomeNotice.jsx';
import { PackageList } from './PackageList.jsx';
import { PurchaseButton } from './PurchaseButton.jsx';

function OfferFooter({ checkout, selectedPackage }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { purchase, restore, outcome, isBusy } = checkout;
  const isDisabled = isBusy || !isOnline;
  const isPaid = outcome === 'activationPending';

  return (
    <>
      {outcome && <OutcomeNotice outcome={outcome} />}
      {isPaid && (
        <Button
          label={t('subscription.activate')}
          isDisabled={isDisabled}
          onPress={() => restore.mutate()}
        />
      )}
      {!isPaid && selectedPackage && (
        <PurchaseButton
          storePackage={selectedPackage}
          isLoading={purchase.isPending}
          isDisabled={isDisabled}
          onPress={() => purchase.mutate(selectedPackage.id)}
        />
      )}
      <View style={styles.legalLinks}>
        <LegalLinks />
      </View>
    </>
  );
}

/** The Paywall's body for a free member: `children`, the packages and the Buy button. */
export function PremiumOffer({ checkout, children }) {
  const packagesQuery = usePackagesQuery();
  const [selectedPackageId, setSelectedPackageId] = useState(null);
  const packages = packagesQuery.data ?? [];
  const selectedPackage =
    packages.find(({ id }) => id === selectedPackageId) ?? findBestValuePackage(packages);

  return (
    <ScrollBody
      footer={<OfferFooter checkout={checkout} selectedPackage={selectedPackage} />}
      style={styles.body}
    >
      {children}
      <PackageList
        query={packagesQuery}
        selectedPackage={selectedPackage}
        onSelect={setSelectedPackageId}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 0 },
  // The links keep their touch targets, but overlap the footer's spacing.
  legalLinks: { marginTop: -SPACING.s, marginBottom: -SPACING.sm },
});
