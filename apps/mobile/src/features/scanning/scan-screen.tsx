import { isPermitted } from '@courier/domain/permissions/permissions';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { ListCard, Section } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { ScrollArea } from '../../ui/scroll-area';
import { ScanBanner, ScanHint } from './scan-banner';
import { ScannerFrame } from './scanner-frame';
import { useCodeLookup } from './use-code-lookup';
import { WaitingScansBanner } from './waiting-scans-banner';

const CAMERA_HEIGHT_RATIO = 0.42;

function ScannerLinks(): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const worksAtCounter = isPermitted(actor, 'receiveParcel', { originBranchId: actor.branchId });

  return worksAtCounter ? (
    <ListCard>
      <LinkRow
        icon="store"
        title={t`Receive parcels`}
        detail={t`Brought to the counter by a courier`}
        href="/scan/receive"
      />
      <LinkRow
        icon="truck-check"
        title={t`Scan arrivals`}
        detail={t`Sent here by other branches`}
        href="/scan/arrival"
      />
    </ListCard>
  ) : (
    <ListCard>
      <LinkRow
        icon="moped"
        title={t`Take parcels out`}
        detail={t`Add them to your deliveries`}
        href="/scan/take-out"
      />
    </ListCard>
  );
}

export function ScanScreen(): ReactNode {
  const { t } = useLingui();
  const { isSearching, failedOutcome, readBarcode, submitText } = useCodeLookup();
  const hint = isSearching
    ? t`Looking up the number…`
    : t`Scan a label or a manifest code to open it`;

  return (
    <ScannerFrame
      title={t`Scan`}
      cameraHeightRatio={CAMERA_HEIGHT_RATIO}
      banner={failedOutcome ? <ScanBanner outcome={failedOutcome} /> : <ScanHint message={hint} />}
      onBarcode={readBarcode}
      onSubmitText={submitText}
    >
      <ScrollArea>
        <WaitingScansBanner />
        <Section title={t`Scan many parcels`}>
          <ScannerLinks />
        </Section>
      </ScrollArea>
    </ScannerFrame>
  );
}
