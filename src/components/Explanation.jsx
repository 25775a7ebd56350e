import { AppText } from './AppText.jsx';

/** A centred heading in `titleVariant` above its message. The parent sets the gap between them. */
export function Explanation({ title, titleVariant, message }) {
  return (
    <>
      <AppText role="heading" variant={titleVariant} isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </>
  );
}
