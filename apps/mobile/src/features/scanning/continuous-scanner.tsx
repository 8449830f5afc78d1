import type { RecordedScan } from '@courier/client/scanning/scan';
import { ScanSession } from '@courier/client/scanning/scan-session';
import { serializeTarget, type ScanTarget } from '@courier/client/scanning/scan-target';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../client/use-account';
import { useServices } from '../../services';
import { ConfirmDialog } from '../../ui/dialog';
import { useFailureHandler } from '../../ui/use-failure-handler';
import { AcceptedList } from './accepted-list';
import { PieceCountSheet } from './piece-count-sheet';
import { ScanBanner, ScanHint } from './scan-banner';
import { ScannerFrame } from './scanner-frame';
import { useCurrentOutcome } from './use-current-outcome';
import { WaitingScansBanner } from './waiting-scans-banner';

const CAMERA_HEIGHT_RATIO = 0.25;

interface ContinuousScannerProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  target: ScanTarget;
  /** Returns the banner's word for an accepted scan, such as "Arrived". */
  describeAccepted: (scan: RecordedScan) => string;
  footer?: ReactNode;
}

function SessionScanner({
  target,
  describeAccepted,
  children,
  ...frameProps
}: ContinuousScannerProps): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { scanFeedback } = useServices();
  const handleFailure = useFailureHandler();
  const [session] = useState(() => new ScanSession(account, target, scanFeedback.playSignal));
  const { lastOutcome, acceptedReceipts, unlistedScans } = useStore(session.state);
  const outcome = useCurrentOutcome(lastOutcome);
  const [scanToCount, setScanToCount] = useState<RecordedScan | null>(null);
  const [unlistedScan] = unlistedScans;
  const unlistedNumber = unlistedScan?.number ?? '';
  useEffect(() => session.watchWaitingScans(), [session]);

  const pieceCountSheet = scanToCount && (
    <PieceCountSheet
      receipt={scanToCount.receipt}
      identifiedPieces={scanToCount.pieceCount?.identifiedPieces}
      onConfirm={(handCount) =>
        session.countPieces(scanToCount.number, handCount).finally(() => setScanToCount(null))
      }
      onDismiss={() => setScanToCount(null)}
    />
  );
  const unlistedDialog = unlistedScan && (
    <ConfirmDialog
      title={t`Accept an unlisted parcel?`}
      message={t`${unlistedNumber} is for this branch but is on no departed manifest. Accept it only if the parcel is here.`}
      confirmLabel={t`Record arrival`}
      onConfirm={() => session.acceptUnlisted(unlistedScan)}
      onDismiss={() => session.dismissUnlisted(unlistedScan)}
    />
  );
  const banner = outcome ? (
    <ScanBanner
      outcome={outcome}
      describeAccepted={describeAccepted}
      onCountPieces={setScanToCount}
    />
  ) : (
    <ScanHint message={t`Scan each parcel's label`} />
  );

  return (
    <ScannerFrame
      {...frameProps}
      cameraHeightRatio={CAMERA_HEIGHT_RATIO}
      banner={banner}
      overlay={pieceCountSheet ?? unlistedDialog}
      onBarcode={(text) => void session.readBarcode(text).catch(handleFailure)}
      onSubmitText={(text) => void session.submitText(text).catch(handleFailure)}
    >
      <WaitingScansBanner target={target} hasMargin />
      {children ?? <AcceptedList receipts={acceptedReceipts} />}
    </ScannerFrame>
  );
}

/** A screen that applies each scanned parcel to `target`. `children` replace the list of accepted parcels. */
export function ContinuousScanner(props: ContinuousScannerProps): ReactNode {
  const { actor } = useAccount();
  // A session is bound to its target and its account, which a change of role or branch replaces.
  const sessionKey = [actor.role, actor.branchId, serializeTarget(props.target)].join();
  return <SessionScanner key={sessionKey} {...props} />;
}
