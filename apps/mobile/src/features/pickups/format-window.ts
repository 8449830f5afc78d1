import type { PickupWindow } from '@courier/domain/pickups/pickup';

export function formatWindow(window: PickupWindow): string {
  return window.replace('-', '–');
}
