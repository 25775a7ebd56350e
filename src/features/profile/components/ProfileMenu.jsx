import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { SignOutRow } from '../../auth/components/SignOutRow.jsx';
import { PauseRow } from './PauseRow.jsx';

export function ProfileMenu({ user, revisionStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <ListGroup>
        {user.role === 'moderator' && (
          <ListRow
            iconName="shield-checkmark-outline"
            label={t('profile.menu.moderation')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
        <ListRow
          iconName="create-outline"
          label={t('profile.menu.edit')}
          value={revisionStatus && t(`profile.revision.statuses.${revisionStatus}`)}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          iconName="eye-outline"
          label={t('profile.menu.preview')}
          onPress={() => navigation.navigate('ProfilePreview')}
        />
        <ListRow
          iconName="lock-closed-outline"
          label={t('privacy.title')}
          value={user.isIncognito && t('privacy.incognito')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          iconName="people-outline"
          label={t('guardian.title')}
          onPress={() => navigation.navigate('Guardian')}
        />
        <ListRow
          iconName="scan-outline"
          label={t('verification.menuLabel')}
          onPress={() => navigation.navigate('Selfie')}
        />
        <ListRow
          iconName="diamond-outline"
          label={t('profile.menu.premium')}
          value={t(user.isPremium ? 'profile.menu.premiumPlan' : 'profile.menu.freePlan')}
          onPress={() => navigation.navigate('Paywall', { reason: 'general' })}
        />
        <PauseRow isPaused={user.isPaused} />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </>
  );
}
