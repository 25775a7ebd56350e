import { MemberPhoto } from '../../../components/MemberPhoto.jsx';

export function MemberAvatar({ member, size }) {
  return (
    <MemberPhoto
      isThumbnail
      photo={member.photo}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
