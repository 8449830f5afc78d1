// A user's key is `branch.staffMember`. `courier` created the receipt, is assigned the pickup, holds
// the parcel and owns the cash that a case is about. `secondCourier` has no part in it.

const STAFF_MEMBERS = ['agent', 'courier', 'secondCourier', 'supervisor'];
const listStaffKeys = (branchKey) => STAFF_MEMBERS.map((member) => `${branchKey}.${member}`);

export const ORIGIN_STAFF = listStaffKeys('origin');
export const DESTINATION_STAFF = listStaffKeys('destination');
export const ROUTE_STAFF = [...ORIGIN_STAFF, ...DESTINATION_STAFF];
export const ALL_STAFF = [...ROUTE_STAFF, ...listStaffKeys('third')];
export const ORIGIN_AGENTS = ['origin.agent', 'origin.supervisor'];
export const ORIGIN_AGENTS_AND_COURIER = [...ORIGIN_AGENTS, 'origin.courier'];
export const DESTINATION_AGENTS = ['destination.agent', 'destination.supervisor'];
export const DESTINATION_AGENTS_AND_COURIER = [...DESTINATION_AGENTS, 'destination.courier'];
export const ROUTE_AGENTS = [...ORIGIN_AGENTS, ...DESTINATION_AGENTS];
export const ROUTE_SUPERVISORS = ['origin.supervisor', 'destination.supervisor'];
export const ALL_SUPERVISORS = [...ROUTE_SUPERVISORS, 'third.supervisor'];
export const EVERYONE = [...ALL_STAFF, 'signedOut', 'deactivated', 'branchless'];

export function getStaffUser(server, userKey) {
  const [branchKey, member] = userKey.split('.');
  return { origin: server.jkt, destination: server.bdo, third: server.sub }[branchKey][member];
}
