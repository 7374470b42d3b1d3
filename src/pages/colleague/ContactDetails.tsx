import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Colleague } from '@/shared/api';
import { useServices } from '@/shared/services';
import { Icon, ListRow, SectionLabel, showToast } from '@/shared/ui';

export function ContactDetails({ colleague }: { colleague: Colleague }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  function copyEmail(): void {
    clipboard.setText(colleague.email);
    showToast(t('chat.copied'));
  }

  return (
    <>
      <SectionLabel>{t('media.colleague.contact')}</SectionLabel>
      {colleague.department && (
        <ListRow icon="briefcase" title={colleague.department} subtitle={t('media.colleague.department')} />
      )}
      <ListRow
        icon="mail"
        title={colleague.email}
        subtitle={t('media.colleague.email')}
        trailing={<Icon name="copy" color="textSecondary" />}
        onPress={copyEmail}
      />
      <ListRow icon="at-sign" title={colleague.username} subtitle={t('media.colleague.username')} />
    </>
  );
}
