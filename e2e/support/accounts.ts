import { DEV_ACCOUNTS, type DevAccount } from '../../dev/accounts';

function getAccount(displayName: string): DevAccount {
  const account = DEV_ACCOUNTS.find(candidate => candidate.display_name === displayName);
  if (!account) {
    throw new Error(`dev/accounts.json has no account with display_name "${displayName}"`);
  }
  return account;
}

/** The seeded accounts by their use in tests. They have only Harrow Fell unless named otherwise. */
export const ACCOUNTS = {
  supervisor: getAccount('Ingrid Solheim'),
  technician: getAccount('Callum Murray'),
  secondTechnician: getAccount('Amara Okafor'),
  thirdTechnician: getAccount('Søren Łukasiewicz'),
  otherSiteTechnician: getAccount('Diego Herrera'),
  bothSitesSupervisor: getAccount('Ruth Abernathy'),
  unenrolled: getAccount('Tomáš Novák'),
};
