import { useServices } from '@/hooks/useServices';
import { useSessionManager } from '@/hooks/useSession';
import { inventoryMoveText } from '@/i18n/account';
import { showToast } from '@/ui/components';
import { showError } from '@/ui/feedback';

/**
 * Returns a function that offers to move the signed-out inventory, if there is one, into the
 * signed-in account `email`. It shows the outcome itself and never rejects.
 */
export function useInventoryMoveOffer(): (email: string) => Promise<void> {
  const { dialogs } = useServices();
  const sessionManager = useSessionManager();

  async function offerMove(email: string): Promise<void> {
    const unitNames = await sessionManager.listSignedOutUnitNames();
    if (unitNames.length === 0) return;

    const isAccepted = await dialogs.confirm({
      title: inventoryMoveText.title,
      message: inventoryMoveText.describeOffer(unitNames, email),
      confirmLabel: inventoryMoveText.accept,
      cancelLabel: inventoryMoveText.decline,
    });
    if (isAccepted) await sessionManager.moveSignedOutInventory();
    // On Android a tap outside the dialog declines too, and the inventory would seem to be lost.
    showToast({ message: isAccepted ? inventoryMoveText.moved : inventoryMoveText.notMoved });
  }

  return (email) =>
    offerMove(email).catch((error: unknown) => showError(error, inventoryMoveText.failed));
}
