import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';

function getClearSides({ hidesOwnPhotos, member }) {
  if (member.photo?.isClear) {
    return hidesOwnPhotos ? 'otherOnly' : 'both';
  }
  return hidesOwnPhotos ? 'neither' : 'ownOnly';
}

/** States whose photos are clear in `chat`. */
export function PhotoAccessSummary({ chat }) {
  const { t } = useTranslation();
  const { firstName: name, gender } = chat.member;
  return (
    <AppText color="textSecondary" isCentered>
      {t(`matches.clearPhotos.${getClearSides(chat)}`, { name, context: gender })}
    </AppText>
  );
}
