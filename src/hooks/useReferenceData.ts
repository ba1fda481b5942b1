import type {
  ChecklistTemplate,
  Crew,
  ErrorCodeDefinition,
  Person,
  Site,
  Timezone,
} from '../api/generated';
import { selectReferenceLookup, type ReferenceLookup } from '../redux/referenceData/selectors';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from './useRuntime';

/** Sites, crews, people, templates and turbines by ID. */
export function useReferenceLookup(): ReferenceLookup {
  return useAppSelector(selectReferenceLookup);
}

export function useSites(): Site[] {
  return useAppSelector(state => state.referenceData.sites);
}

export function useSite(siteId?: string | null): Site | undefined {
  return useAppSelector(state => selectReferenceLookup(state).sites.get(siteId ?? ''));
}

/** Defaults to the user's first site, and to the phone's timezone before the first download. */
export function useSiteTimezone(siteId?: string | null): Timezone {
  const { clock } = useServices();
  const site = useSite(siteId);
  const [firstSite] = useSites();
  return (site ?? firstSite)?.timezone ?? clock.getTimezone();
}

export function useCrews(): Crew[] {
  return useAppSelector(state => state.referenceData.crews);
}

export function useCrew(crewId?: string | null): Crew | undefined {
  return useAppSelector(state => selectReferenceLookup(state).crews.get(crewId ?? ''));
}

/** Includes inactive people and those who have left the user's sites. */
export function usePeople(): Person[] {
  return useAppSelector(state => state.referenceData.people);
}

export function usePerson(userId?: string | null): Person | undefined {
  return useAppSelector(state => selectReferenceLookup(state).people.get(userId ?? ''));
}

/** Every published version, superseded and archived ones included. */
export function useTemplates(): ChecklistTemplate[] {
  return useAppSelector(state => state.referenceData.templates);
}

export function useTemplate(versionId?: string | null): ChecklistTemplate | undefined {
  return useAppSelector(state => selectReferenceLookup(state).templates.get(versionId ?? ''));
}

export function useErrorCodeDefinitions(): ErrorCodeDefinition[] {
  return useAppSelector(state => state.referenceData.error_codes);
}
