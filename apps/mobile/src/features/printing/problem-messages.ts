import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { PrinterProblem, SettingsProblem } from '../../platform/printer/printer-service';

export type PrintProblem = PrinterProblem | 'not_paired';

export interface ProblemMessage {
  title: MessageDescriptor;
  advice: MessageDescriptor;
}

export const PROBLEM_MESSAGES: Record<PrintProblem, ProblemMessage> = {
  not_paired: {
    title: msg`No printer is paired`,
    advice: msg`Pair a Bluetooth printer, or save a PDF instead.`,
  },
  unreachable: {
    title: msg`Cannot reach the printer`,
    advice: msg`Check that it is switched on, nearby and not connected to another phone.`,
  },
  interrupted: {
    title: msg`Printing was interrupted`,
    advice: msg`Check the printer's paper and battery, and discard the unfinished print.`,
  },
  not_a_printer: {
    title: msg`This device is not a supported printer`,
    advice: msg`Choose a Bluetooth LE receipt printer.`,
  },
  bluetooth_off: {
    title: msg`Bluetooth is off`,
    advice: msg`Switch Bluetooth on to use the printer.`,
  },
  permission_missing: {
    title: msg`Bluetooth permission is needed`,
    advice: msg`In this app's settings, allow Bluetooth or Nearby devices. On Android 11 and older, allow Location.`,
  },
  location_off: {
    title: msg`Location is off`,
    advice: msg`This phone finds Bluetooth printers only while Location is on.`,
  },
  bluetooth_unsupported: {
    title: msg`This phone has no Bluetooth LE`,
    advice: msg`You can still save labels and receipts as PDF.`,
  },
  scan_failed: {
    title: msg`The search did not start`,
    advice: msg`Switch Bluetooth off and on, then search again.`,
  },
};

export function isSettingsProblem(problem: PrintProblem): problem is SettingsProblem {
  return (
    problem === 'bluetooth_off' || problem === 'permission_missing' || problem === 'location_off'
  );
}
