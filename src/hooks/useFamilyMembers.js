import { useQuery } from '@tanstack/react-query';
import {
  deleteMember,
  hasDuplicateMember,
  listMembers,
  saveMember,
} from '../services/familyMembers';
import { useServiceContext } from './useServiceContext';
import { useServiceMutation } from './useServiceMutation';

const MEMBERS_QUERY_KEY = ['familyMembers'];

export function useFamilyMembers({ select } = {}) {
  const context = useServiceContext();
  return useQuery({ queryKey: MEMBERS_QUERY_KEY, queryFn: () => listMembers(context), select });
}

/** The data is null if no member has `id`. */
export function useFamilyMember(id) {
  return useFamilyMembers({
    select: (members) => members.find((member) => member.id === id) ?? null,
  });
}

export function useDuplicateMemberCheck() {
  const context = useServiceContext();
  return (member) => hasDuplicateMember(context, member);
}

export function useSaveMember() {
  return useServiceMutation(saveMember, MEMBERS_QUERY_KEY);
}

export function useDeleteMember() {
  return useServiceMutation(deleteMember, MEMBERS_QUERY_KEY);
}
