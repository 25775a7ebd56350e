import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccount } from '../../account/api.js';
import { useLocationEditor } from '../hooks/useLocationEditor.js';
import { CitySearchSheet } from './CitySearchSheet.jsx';
import { IllustratedCard } from './IllustratedCard.jsx';

/** The saved `city`, which stays in view beside the `failure` of a later position request. */
function LocationStatus({ city, failure }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const cityCard = (
    <IllustratedCard
      iconName="location"
      title={city}
      caption={t(city ? 'profile.location.shownTown' : 'profile.location.noTown')}
    />
  );
  if (!failure) {
    return cityCard;
  }

  const title = t(`profile.location.failures.${failure}.title`);
  const message = t(`profile.location.failures.${failure}.message`);
  const action = failure === 'blocked' && {
    label: t('common.openSettings'),
    onPress: permissions.openSettings,
  };
  return city ? (
    <>
      {cityCard}
      <Notice iconName="compass" title={title} message={message} action={action} />
    </>
  ) : (
    <IllustratedCard iconName="compass" title={title} caption={message}>
      {action && <Button variant="text" {...action} />}
    </IllustratedCard>
  );
}

/** Shows the member's town, and saves a new location as soon as it is found or chosen. */
export function LocationEditor() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const city = useAccount(account => account.profile.city);
  const { failure, isBusy, saveCurrentPosition, saveCity } = useLocationEditor();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function handleSelectCity(cityId) {
    setIsSearchOpen(false);
    saveCity(cityId);
  }

  return (
    <>
      <LocationStatus city={city} failure={failure} />
      <View style={styles.actions}>
        <Button
          variant={city || failure ? 'secondary' : 'primary'}
          iconName="navigate"
          label={t(failure ? 'common.retry' : 'profile.location.usePosition')}
          isLoading={isBusy}
          isDisabled={!isOnline}
          onPress={saveCurrentPosition}
        />
        <Button
          variant={failure && !city ? 'primary' : 'secondary'}
          iconName="search"
          label={t('profile.location.chooseCity')}
          isDisabled={!isOnline}
          onPress={() => setIsSearchOpen(true)}
        />
      </View>
      <Notice tone="neutral" iconName="lock-closed" message={t('profile.location.privacy')} />
      {isSearchOpen && (
        <CitySearchSheet onSelect={handleSelectCity} onClose={() => setIsSearchOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.s },
});
