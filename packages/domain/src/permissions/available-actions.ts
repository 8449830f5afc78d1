/** Returns the keys of `availability` whose value is true, in the order of their declaration. */
export function listAvailableActions<Action extends string>(
  availability: Record<Action, boolean>,
): Action[] {
  return (Object.keys(availability) as Action[]).filter((action) => availability[action]);
}
