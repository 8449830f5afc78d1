import { lookUpCode, type CodeLookup } from '@courier/client/scanning/look-up-code';
import { ReadFilter } from '@courier/client/scanning/read-filter';
import type { ScanOutcome } from '@courier/client/scanning/scan';
import { extractScannedCodes, type ScannedCode } from '@courier/domain/numbers/label-code';
import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useAccount } from '../../client/use-account';
import { useServices } from '../../services';
import { useFailureHandler } from '../../ui/use-failure-handler';

interface CodeLookupState {
  isSearching: boolean;
  failedOutcome: ScanOutcome | null;
  readBarcode: (text: string) => void;
  submitText: (text: string) => void;
}

function getRecordPath(lookup: Exclude<CodeLookup, { kind: 'failed' }>): string {
  if (lookup.kind === 'remote_receipt') return `/status-check?number=${lookup.number}`;
  return lookup.kind === 'receipt' ? `/receipts/${lookup.id}` : `/manifests/${lookup.id}`;
}

/** Opens the record of a scanned or typed code. */
export function useCodeLookup(): CodeLookupState {
  const account = useAccount();
  const navigation = useNavigation();
  const { scanFeedback } = useServices();
  const handleFailure = useFailureHandler();
  const [cameraFilter] = useState(() => new ReadFilter(account.ports.clock));
  const [isSearching, setIsSearching] = useState(false);
  const [failedOutcome, setFailedOutcome] = useState<ScanOutcome | null>(null);
  const latestCodeRef = useRef<ScannedCode>(null);

  function showFailure(outcome: ScanOutcome): void {
    scanFeedback.playSignal('refused');
    setFailedOutcome(outcome);
  }

  async function openCode(code: ScannedCode): Promise<void> {
    latestCodeRef.current = code;
    setFailedOutcome(null);
    setIsSearching(true);
    const lookup = await lookUpCode(account, code).finally(() => setIsSearching(false));
    if (latestCodeRef.current !== code || !navigation.isFocused()) return;
    if (lookup.kind === 'failed') return showFailure(lookup.outcome);
    scanFeedback.playSignal('accepted');
    // After a push, going back would read the label that is still in view and open it again.
    router.replace(getRecordPath(lookup));
  }

  return {
    isSearching,
    failedOutcome,
    readBarcode(text): void {
      const [read] = cameraFilter.filterText(text);
      if (read && !read.followsCode128) openCode(read.code).catch(handleFailure);
    },
    submitText(text): void {
      const code = extractScannedCodes(text).at(-1);
      if (code) openCode(code).catch(handleFailure);
      else showFailure({ kind: 'unrecognized', number: text.trim() });
    },
  };
}
