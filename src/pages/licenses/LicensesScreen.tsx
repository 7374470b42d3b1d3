import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, openLink, Screen, ScreenHeader, SectionLabel } from '@/shared/ui';
import packages from './packages.gen.json';

type Work = { name: string; license: string; copyright: string };

const ARTWORK: Work[] = [
  { name: 'Streamline Pixel', license: 'CC-BY-4.0', copyright: 'Streamline, streamlinehq.com' },
  { name: 'Pixelarticons', license: 'MIT', copyright: 'Gerrit Halfmann' },
  { name: 'IBM Plex Sans Arabic', license: 'OFL-1.1', copyright: 'IBM Corp.' },
  { name: 'JetBrains Mono', license: 'OFL-1.1', copyright: 'The JetBrains Mono Project Authors' },
  { name: 'Noto Kufi Arabic', license: 'OFL-1.1', copyright: 'The Noto Project Authors' },
  { name: 'Press Start 2P', license: 'OFL-1.1', copyright: 'The Press Start 2P Project Authors' },
];

function renderWork({ name, license, copyright }: Work): ReactElement {
  return (
    <ListRow
      key={name}
      role="link"
      title={name}
      subtitle={copyright ? `${license} · ${copyright}` : license}
      trailing={<Icon name="external-link" size={20} color="textSecondary" />}
      onPress={() => openLink(`https://spdx.org/licenses/${license}.html`)}
    />
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen layout="scroll" header={<ScreenHeader title={t('settings.licenses.title')} />}>
      <SectionLabel>{t('settings.licenses.artwork')}</SectionLabel>
      {ARTWORK.map(renderWork)}
      <SectionLabel>{t('settings.licenses.software')}</SectionLabel>
      {packages.map(renderWork)}
    </Screen>
  );
}
