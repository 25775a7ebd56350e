import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../components/Screen.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';
import { FiltersSheet } from '../../preferences/components/FiltersSheet.jsx';
import { VisibilityNotice } from '../../profile/components/VisibilityNotice.jsx';
import { Candidates } from '../components/Candidates.jsx';
import { DiscoverHeader } from '../components/DiscoverHeader.jsx';
import { VerificationRequest } from '../components/VerificationRequest.jsx';

export function DiscoverScreen() {
  const isFocused = useIsFocused();
  const verification = useAccount(account => account.profile.verification);
  const needsSelfie = verification === 'none' || verification === 'rejected';
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const openFilters = () => setAreFiltersOpen(true);

  return (
    <Screen edges={['top']} style={styles.screen}>
      <DiscoverHeader canSwipe={!needsSelfie} onOpenFilters={openFilters} />
      {needsSelfie ? (
        <VerificationRequest verification={verification} />
      ) : (
        <>
          <VisibilityNotice isCompact style={styles.notice} />
          <Candidates isVisible={isFocused && !areFiltersOpen} onOpenFilters={openFilters} />
        </>
      )}
      {areFiltersOpen && <FiltersSheet onClose={() => setAreFiltersOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  notice: { marginHorizontal: SPACING.m, marginBottom: SPACING.xs },
});
