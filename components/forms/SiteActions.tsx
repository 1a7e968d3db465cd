import type { ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import { ConfirmRow } from '@/components/lists/ConfirmRow';
import { ListRow } from '@/components/lists/ListRow';
import { HelpText } from '@/components/text/HelpText';
import { getErrorCodeText } from '@/constants/errorMessages';
import { useAction } from '@/hooks/useAction';
import type { SiteUsage } from '@/services/sites';
import { sitesApi } from '@/store/sitesApi';

interface SiteActionsProps {
  usage: SiteUsage;
  hasUnsavedChanges: boolean;
  onDone(toastTitle: string): void;
}

/** Whichever of reopen, archive and delete the site allows, or the reason that it allows none. */
export function SiteActions({ usage, hasUnsavedChanges, onDone }: SiteActionsProps): ReactElement {
  const { site, hasSessions, activeCount, isLastOpenSite, exclusiveUsernames } = usage;
  const [archiveSite] = sitesApi.useArchiveSiteMutation();
  const [reopenSite] = sitesApi.useReopenSiteMutation();
  const [deleteSite] = sitesApi.useDeleteSiteMutation();

  async function changeSite(mutate: typeof archiveSite, toastTitle: string): Promise<void> {
    await mutate({ siteId: site.id }).unwrap();
    onDone(toastTitle);
  }
  const reopening = useAction(() => changeSite(reopenSite, 'Site reopened'));

  if (isLastOpenSite) return <HelpText>{getErrorCodeText('lastOpenSite').message}</HelpText>;
  if (site.isArchived) {
    return (
      <Card>
        <ListRow
          icon="archive-arrow-up-outline"
          title="Reopen site"
          subtitle={hasUnsavedChanges ? 'Save your changes first' : undefined}
          isDisabled={hasUnsavedChanges}
          onPress={reopening.run}
        />
      </Card>
    );
  }
  if (activeCount > 0) return <HelpText>{getErrorCodeText('siteHasActiveSessions').message}</HelpText>;

  const attendantWarning =
    exclusiveUsernames.length > 0 ? ` These attendants will need another site: ${exclusiveUsernames.join(', ')}.` : '';
  return (
    <Card>
      {hasSessions ? (
        <ConfirmRow
          icon="archive-outline"
          confirmLabel="Archive site"
          title={`Archive ${site.name}?`}
          message={`It stays in History and Reports, and you can reopen it.${attendantWarning}`}
          onConfirm={() => changeSite(archiveSite, 'Site archived')}
        />
      ) : (
        <ConfirmRow
          icon="delete-outline"
          confirmLabel="Delete site"
          title={`Delete ${site.name}?`}
          message={`Its tariffs are deleted too. This cannot be undone.${attendantWarning}`}
          onConfirm={() => changeSite(deleteSite, 'Site deleted')}
        />
      )}
    </Card>
  );
}
