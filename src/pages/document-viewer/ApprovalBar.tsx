import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/entities/account';
import { ROUTE_STATE_ICONS, useDescribeRoute } from '@/entities/document';
import type { LibraryDocument, RouteProgress } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { Button, Icon, ListRow, Tile } from '@/shared/ui';

type ApprovalBarProps = {
  document: LibraryDocument;
  route: RouteProgress;
  /** A decision names the file that the approver saw, so it waits for the download. */
  isFileLoaded: boolean;
};

export function ApprovalBar({ document, route, isFileLoaded }: ApprovalBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const describeRoute = useDescribeRoute();
  const isOwnTurn = route.nextApprover?.id === useAccount().userId;
  const { id: documentId, name: documentName, version, sha256 } = document;

  function openDecision(decision: 'approve' | 'reject'): void {
    navigation.navigate('DocumentDecision', {
      decision,
      target: { documentId, documentName, version, sha256 },
    });
  }

  return (
    <View style={styles.bar}>
      <ListRow
        title={describeRoute(route)}
        subtitle={t('documents.route.step', { order: route.activeOrder, total: route.stepCount })}
        leading={<Tile icon={ROUTE_STATE_ICONS[route.state]} />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('DocumentDetails', { documentId })}
      />
      {isOwnTurn && (
        <View style={styles.buttons}>
          <Button
            icon="check"
            label={t('documents.approval.approve')}
            isDisabled={!isFileLoaded}
            onPress={() => openDecision('approve')}
            style={styles.button}
          />
          <Button
            variant="danger"
            icon="close"
            label={t('documents.approval.reject')}
            isDisabled={!isFileLoaded}
            onPress={() => openDecision('reject')}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { borderTopWidth: 2, borderColor: colors.foreground, paddingTop: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: GUTTER, paddingBottom: 12 },
  button: { flexGrow: 1, minWidth: '40%' },
}));
