/** The household callables. They need the network, and are never queued. */
export function createHouseholdService(callBackend) {
  return {
    /** @returns {Promise<{ householdId: string, inviteCode: string }>} */
    createHousehold: ({ name, displayName, timezone }) =>
      callBackend('createHousehold', { name, displayName, timezone }),
    /** @returns {Promise<{ householdId: string }>} */
    joinHousehold: ({ code, displayName }) => callBackend('joinHousehold', { code, displayName }),
    regenerateInvite: () => callBackend('regenerateInvite'),
    /** @param {{ name?: string, timezone?: string }} updates */
    updateHousehold: (updates) => callBackend('updateHousehold', updates),
    leaveHousehold: () => callBackend('leaveHousehold'),
  };
}
