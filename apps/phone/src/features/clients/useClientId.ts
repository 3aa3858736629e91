import { useAccount } from '../../accounts/hooks.ts';

/** For a screen that staff open for a client, and that a client opens for themselves. */
export function useClientId(chosenId?: string): string {
  const { clientId: ownId } = useAccount();

  const clientId = chosenId ?? ownId;
  if (!clientId) throw new Error('Staff must be given a client to open.');
  return clientId;
}
