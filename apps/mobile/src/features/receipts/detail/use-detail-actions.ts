import type { ReceiptDetail } from '@courier/client/receipts/receipt-detail';
import { isAwaitingReturn, listReceiptActions } from '@courier/domain/receipts/receipt-actions';
import type { ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useWhatsAppAction } from '../../customers/use-whatsapp-action';
import { useDeliveryActions } from '../../delivery/use-delivery-actions';
import { useExceptionActions } from '../../exceptions/use-exception-actions';
import { useManifestActions } from '../../manifests/use-manifest-actions';
import { usePrintActions } from '../../printing/use-print-actions';
import { useProofActions } from '../../proof/use-proof-actions';
import type { DetailAction, DetailActionGroup } from './detail-action';
import { useEditingActions } from './use-editing-actions';
import { useOriginActions } from './use-origin-actions';

const FOOTER_BUTTON_COUNT = 2;

type Placement = DetailAction['placement'];

interface DetailActions extends Record<Placement, DetailAction[]> {
  overlays: ReactNode[];
}

/** Collects every feature's actions and groups the available ones by `placement`. */
export function useDetailActions({ receipt, manifest }: ReceiptDetail): DetailActions {
  const { actor } = useAccount();
  // In order of importance.
  const groups: DetailActionGroup[] = [
    useOriginActions(receipt),
    useDeliveryActions(receipt),
    useProofActions(receipt),
    useManifestActions(receipt),
    usePrintActions(receipt),
    useWhatsAppAction(receipt),
    useExceptionActions(receipt),
    useEditingActions(receipt),
  ];

  const allowedActions = listReceiptActions(actor, receipt, { isInManifest: manifest !== null });
  const openActions = groups
    .flatMap(({ actions }) => actions)
    .filter(({ requires }) =>
      requires ? allowedActions.includes(requires) : !isAwaitingReturn(receipt),
    );
  const listActionsAt = (placement: Placement): DetailAction[] =>
    openActions.filter((action) => action.placement === placement);
  const footerActions = listActionsAt('footer');
  return {
    header: listActionsAt('header'),
    body: listActionsAt('body'),
    footer: footerActions.slice(0, FOOTER_BUTTON_COUNT),
    menu: [...footerActions.slice(FOOTER_BUTTON_COUNT), ...listActionsAt('menu')],
    overlays: groups.map(({ overlay }) => overlay),
  };
}
