import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { useOperatorQuery } from '../api.js';
import { MailRow } from './MailRow.jsx';
import { SupportRow } from './SupportRow.jsx';

function OperatorRows() {
  const { t } = useTranslation();
  const { name, email } = useOperatorQuery().data ?? {};
  return (
    <ListGroup title={t('legal.contact.heading')} footnote={t('legal.revision')}>
      {name && (
        <RowLayout
          iconName="business-outline"
          label={name}
          description={t('legal.contact.operator')}
        />
      )}
      {email ? <MailRow label={t('legal.contact.action')} email={email} /> : <SupportRow />}
    </ListGroup>
  );
}

/** The operator's name and address. SupportRow replaces them until the query has an email. */
export function OperatorGroup() {
  // Before sign-in there is no AccountScope, and so no other query client.
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <OperatorRows />
    </QueryClientProvider>
  );
}
