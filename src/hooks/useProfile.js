import { useQuery } from '@tanstack/react-query';
import { getProfile, updateProfile } from '../services/profile';
import { useServiceContext } from './useServiceContext';
import { useServiceMutation } from './useServiceMutation';

const PROFILE_QUERY_KEY = ['profile'];

export function useProfile() {
  const context = useServiceContext();
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => getProfile(context) });
}

export function useUpdateProfile() {
  return useServiceMutation(updateProfile, PROFILE_QUERY_KEY);
}
