import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { formatPrice } from '../pricing.js';

/** The Buy button of `storePackage`, above its renewal terms. Other props are those of Button. */
export function PurchaseButton({ storePackage, ...buttonProps }) {
  const { t, i18n } = useTranslation();
  const price = formatPrice(storePackage.price, storePackage.currencyCode, i18n.language);
  return (
    <>
      <Button variant="gradient" label={t('subscription.buy', { price })} {...buttonProps} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('subscription.renewalTerms', { count: storePackage.monthCount, price })}
      </AppText>
    </>
  );
}
